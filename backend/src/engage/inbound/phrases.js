import { foldText } from '@tackline/domain';

// Each pattern is tested on folded text: lower case, without accents.

const anyOf = (...groups) => foldText(groups.join('|'));

const phrase = (...groups) => new RegExp(`(?<![a-z])(?:${anyOf(...groups)})`, 'u');

/** What a person's mail program puts before a subject that it answers or forwards. */
export const REPLY_PREFIX = new RegExp(
    `^(?:\\[[^\\]]{0,30}\\]\\s*)?(?:${anyOf(
        're|aw|sv|vs|antw|odp|res?|rif|r|ynt|vá|απ|отв|ответ|回复|回覆|答复|返信|답장',
        'fwd?|wg|tr|rv|enc|doorst|vb|pd|转发|転送',
    )})\\s?(?:\\[\\d+\\])?\\s?:`,
    'u',
);

export const RECEIPT_PREFIX =
    /^((not )?read|(nicht )?gelesen|(non )?lu|leido|lid[ao]|letto|gelezen)$/;

export const MAIL_SYSTEM =
    /^(mailer[-_. ]?daemon|mail[-_. ]?daemon|mdaemon|mail delivery (sub)?s(ystem|ervice))\b/;

export const POSTMASTER =
    /^(post[-_]?master|mail(er)? ?(administrator|system)|system administrator|microsoftexchange|bounces?\b|no[-_]?reply)/;

export const FAILURE_SUBJECT = phrase(
    'undeliver|non[- ]?deliver|not delivered|returned (e-?)?mail|mail returned|failure notice|failed (mail|delivery)',
    'delivery (status|failure|failed|has failed|notification|report|problem|error|delayed|incomplete)',
    'mail (delivery|failure|system error)|message (delayed|rejected|blocked)|delayed mail|failure delivery',
    '(could ?n.?t|cannot|unable to) (be )?(send|sent|deliver)|permanent (delivery )?(error|failure)',
    'unzustellbar|nicht zustellbar|zustellung fehlgeschlagen|non remis|échec de (la )?(remise|distribution)',
    'no se puede entregar|no entregado|non recapitabile|mancato recapito|não (é possível entregar|entregue)',
    'onbestelbaar|niet bezorgd|olevererbar|kan ikke leveres|ei voi toimittaa|nie można dostarczyć|niedostarcz',
    'nedoručiteln|kézbesíthetetlen|teslim edilemedi|не доставлено|не удается доставить|недоставлен',
    '配信(でき|不能|エラー|失敗)|送信エラー|メールエラー|退信|无法(投递|送达)|未送达|無法傳遞|(발송|전송|배달) ?실패',
);

export const FAILURE_TEXT = phrase(
    '(could ?n.?t|cannot|can.t|was ?n.?t|has not|unable to|failed to|not able to) (yet )?(be |been )?deliver',
    'undeliver|delivery (has |to .{1,80} )?(failed|failure|error)|permanent (fatal )?(error|failure)',
    'did not reach|(unknown|invalid) (user|recipient)|user unknown|diagnostic-code|[45][0-9]{2}[ -]#?[45][.][0-7][.][0-9]',
    'nicht zugestellt|pas pu être (remis|distribué)|no se (ha )?p(udo|odido) entregar|送信できません|配信できません',
);

export const STILL_TRYING = phrase(
    'delayed|[(]delay[)]|still (trying|being retried)|will (keep|continue) (trying|to)|will (be )?retr',
    'warning message only|warning: |not yet been delivered|delivery incomplete|verzögert|retardé|遅延',
);

export const NO_SUCH_MAILBOX = phrase(
    '(user|recipient|mailbox|address|account|alias)( name)?( is| was)? (unknown|not found|invalid|disabled|deactivated|inactive|not known)',
    '(unknown|invalid|no such|non-?existent|unrouteable|bad destination) (local |e-?mail |final delivery )?(user|recipient|mailbox|address|account|domain)',
    '(user|recipient|mailbox|address|account|domain).{0,60} (does ?n.?t exist|could ?n.?t be found|no longer (exists|active|in use))',
    'does ?n.?t have an? [a-z.]+ account|no mailbox here|not a valid mailbox|recipient name is not recognized',
    'not listed in .{0,30}(directory|address book)|recip(ient)?notfound|host (or domain name )?not found|nxdomain',
    '(empfänger|benutzer) (ist )?unbekannt|unbekannter (empfänger|benutzer)|(utilisateur|destinataire) inconnu',
    'usuario (desconocido|inexistente|desconhecido)|utente sconosciuto|用户不存在|ユーザー?.{0,10}(存在しません|見つかりません)',
);

/** Failures that speak of an address, but are about ours or about the mail. */
export const NOT_THE_RECIPIENT = phrase(
    'sender (address|domain|verif)|(invalid|unknown) sender|from address|spam|block ?list|black ?list|blocked',
    'quota|mailbox (is )?full|spf|dkim|dmarc|relay(ing)? (access )?denied|reverse dns|not found, try again',
);

export const SAYS_AUTOMATIC = phrase(
    'auto(matic|mated)?[- ]?(reply|response|responder|antwort|svar|odpowied|risposta)',
    'automatische? (antwort|antwoord)|abwesenheits(notiz|nachricht|meldung)|afwezigheidsbericht',
    'réponse automatique|message d.absence|(respuesta|resposta|risposta) automática|răspuns automat',
    'automatiskt? svar|automaattinen vastaus|automatyczna odpowiedź|odpowiedź automatyczna',
    'automatická odpově|automatikus válasz|otomatik (yanıt|cevap)|balasan otomatis|trả lời tự động',
    'автоответ|автоматический ответ|автоматична відповідь|αυτόματη απάντηση|תשובה אוטומטית|رد تلقائي',
    '自動(応答|返信|回覆)|自动(回复|答复)|자동 ?(회신|응답)',
);

export const SAYS_AWAY = phrase(
    'out[- ]of[- ](the )?office|ooo(?![a-z])|away (from|until|till)|(am|be|currently) away|vacation|on holiday|on ([a-z]+ )?leave',
    'abwesen|nicht im (büro|haus)|außer haus|urlaub|absente?(?![a-z])|absence|en congé|en vacances',
    'fuera de (la )?oficina|vacaciones|ausente|ausencia|fora do escritório|férias|fuori (sede|ufficio)|assente|in ferie',
    'afwezig|niet aanwezig|vakantie|frånvar|på semester|fravær|ikke til stede|på ferie|poissa|lomalla',
    'poza biurem|nieobecn|urlop|mimo kancelář|dovolen|szabadság|ofis dışında|отпуск|вне офиса|отсутству',
    '不在|休暇|休假|外出|부재|휴가',
);

export const COVERS_ABSENCE = phrase(
    '(limited|no) access to|(for|if).{0,30} (urgent|immediate)|in case of (an )?emergency|(in|during) my absence',
    'dringenden (fällen|angelegenheiten)|nicht weitergeleitet|cas d.urgence|asuntos? urgentes?|per urgenze|dringende zaken',
);

export const ADMITS_AUTOMATIC = phrase(
    'this (e-?mail |message |reply )?is an? auto(matic|mated|matically|-)',
    'this (e-?mail|message|reply) (was|is|has been) (automatically generated|generated automatically)',
    'dies ist eine automatisch|ceci est une? (réponse|message) automatique|est[ae] es una? (respuesta|mensaje) automátic',
    'questa è una risposta automatica|dit is een automatisch|esta é uma (resposta|mensagem) automática',
);

export const COMPLAINT_SUBJECT = phrase(
    'abuse report|feedback (loop|report)|complaint about message|spam (complaint|report)',
);

/** A whole line, or a whole subject, that is an order to stop. */
export const OPT_OUT_WORD = new RegExp(
    `^(?:please,? |bitte )?(?:${anyOf(
        'unsubscribe|stop|remove|opt[- ]?out|abmelden|abbestellen|austragen|désabonner|désinscription|désinscrire',
        'baja|cancellami|disiscrivimi|descadastrar|afmelden|uitschrijven|avregistrera|отписаться|配信停止|退订|수신 ?거부',
    )})(?:,? (?:please|bitte|now|thanks|thank you))?[.!]*$`,
    'u',
);

export const OPT_OUT_REQUEST = phrase(
    '(?<!(?:n.?t|not) )(unsubscribe (me|us)|opt (me|us) out|(remove|take|delete|drop) (me|us|my (e-?mail|address|name|details)( address)?) (from|off)( of)? (your|this|these|the|all|any|future) ([a-z]+ )?(list|database|e-?mails|mailings?|sequence|records|contacts|system))(?![a-z])',
    'please (unsubscribe|remove (me|us))[.!]*$|(i want|i.d like|i would like|i wish) to (unsubscribe|opt out|be (removed|unsubscribed))',
    '(?<!(?:n.?t|not) )stop (e-?mailing|mailing|contacting|spamming|messaging|writing to) (me|us)|stop sending (me|us) (these |your )?(e-?mails|messages)',
    '(do not|don.?t|never) (e-?mail|contact|write to) (me|us)( (again|any ?more|further)|[.!]|$)',
    '(do not|don.?t|no longer) (want|wish) to (be contacted|receive (any |these |your )?(more |further )?(e-?mails|messages))',
    'keine weiteren (e-?mails|nachrichten)|mich aus (ihrem|dem|ihrer|der) (verteiler|liste)|nicht mehr (kontaktieren|anschreiben)',
    '(désinscri|désabonn)[a-z]+[- ]moi|me (désinscrire|désabonner|retirer de votre)|ne (me contactez|m.écrivez) plus|ne plus me contacter',
    '(darme|denme|dame|deme) de baja|no me (escriban?|contacten?) más|(cancellatemi|rimuovetemi)|non contattarmi più',
    '(me remova|remova-me) da|(verwijder|haal) (mij|me) (van|uit) (uw|de|jullie) |schrijf (mij|me) uit|proszę o (usunięcie|wypisanie) m',
    'отпишите меня|удалите меня из|больше не пишите|配信を?停止して|请勿再发|不要再发',
);
