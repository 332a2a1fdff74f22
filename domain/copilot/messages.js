export const COPILOT_TIMEOUT_MS = 30_000;
export const COPILOT_FAILURE = "The copilot couldn't answer – try again";
export const MAX_QUESTION_LENGTH = 8000;

/** Turns a reply into a mail: its "Subject:" line, if it has one, and the plain text below. */
export const mailFromReply = text => {
    const plain = text.replace(/\*\*|^#+ /gm, '');
    const heading = plain.match(/^Subject: *(.*)$/im);
    return heading
        ? {
              subject: heading[1].trim(),
              body: plain.slice(heading.index + heading[0].length).trim(),
          }
        : { subject: '', body: plain.trim() };
};
