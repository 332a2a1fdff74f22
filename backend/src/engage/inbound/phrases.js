import { foldText } from '@tackline/domain';

// Each pattern is tested on folded text: lower case, without accents.

const anyOf = (...groups) => foldText(groups.join('|'));

const phrase = (...groups) => new RegExp(`(?<![a-z])(?:${anyOf(...groups)})`, 'u');

/** What a person's mail program puts before a subject that it answers or forwards. */
export const REPLY_PREFIX = new RegExp(
    `^(?:\\[[^\\]]{0,30}\\]\\s*)?(?:${anyOf(
        're|aw|sv|vs|antw|odp|res?|rif|r|ynt|odpověď|vá|απ|отв|ответ|回复|回覆|答复|返信|답장|회신|השב|رد',
        'fwd?|wg|tr|rv|enc|doorst|vb|pd|转发|転送',
    )})\\s?(?:\\[\\d+\\])?\\s?:`,
    'u',
);

export const RECEIPT_PREFIX = new RegExp(
    `^(?:${anyOf(
        '(not )?read|(nicht )?gelesen|(non )?lu|(no )?leído|(não )?lid[ao]|(non )?letto|(niet )?gelezen',
        'läst|læst|lest|luettu|(nie )?przeczytan[eo]|přečteno|olvasott|okundu|(не )?прочитано|開封済み?|已读|읽음',
        '(read|return) receipt.*|delivered|relayed|zugestellt|successful mail delivery report',
    )})$`,
    'u',
);

export const MAIL_SYSTEM =
    /^(mailer[-_. ]?daemon|mail[-_. ]?daemon|mdaemon|mail delivery (sub)?s(ystem|ervice))\b/;

export const POSTMASTER =
    /^(post[-_]?master|mail(er)? ?(administrator|system)|system administrator|microsoftexchange|bounces?[@+-])/;

export const NO_REPLY = /(no|do[-_.]?not)[-_.]?reply[^@]*@/;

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
    'warning message only|warning: |not yet been delivered|delivery incomplete|verzögert|retardé|retrasad|ritardat|atrasad|vertraagd|遅延',
);

export const NO_SUCH_MAILBOX = phrase(
    '(user|recipient|mailbox|address|account|alias)( name| that you tried to reach)?( is| was| has been)? (unknown|not found|invalid|disabled|deactivated|inactive|not known)',
    '(unknown|not a known|invalid|deactivated|no such|non-?existent|unrouteable|bad destination) (local |e-?mail |final delivery )?(user|recipient|mailbox|address|account|domain)',
    '(user|recipient|mailbox|address|account|domain).{0,60} (does ?n.?t exist|could ?n.?t be found|no longer (exists|active|in use))',
    'does ?n.?t have an? ([a-z]+ )?account|no mail ?box (here|available)|not a valid mailbox|recipient name is not recognized',
    'was ?n.?t found at|recipient address rejected: access denied|not taken: mailbox unavailable|no mx record',
    'not listed in .{0,30}(directory|address book)|recip(ient)?notfound|host (or domain name )?not found|nxdomain',
    '(empfänger|benutzer) (ist )?unbekannt|unbekannter (empfänger|benutzer)|(utilisateur|destinataire) inconnu',
    'usuario (desconocido|inexistente|desconhecido)|utente sconosciuto',
    '(adresse|dirección|indirizzo|endereço).{0,60} (nicht gefunden|existiert nicht|introuvable|n.existe pas|no existe|non esiste|não existe)',
    '(пользователь|адрес|ящик).{0,40} не (найден|существует)|(用户|地址|邮箱)不存在|ユーザー?.{0,10}(存在しません|見つかりません)',
);

/** Failures that speak of an address, but are about ours or about the mail. */
export const NOT_THE_RECIPIENT = phrase(
    'sender (address|domain|verif)|(invalid|unknown) sender|from address|spam|block ?list|black ?list|blocked',
    'quota|mailbox (is )?full|spf|dkim|dmarc|relay(ing)? (access )?denied|reverse dns|not found, try again',
    'client host|helo|my name was rejected|unauthenticated|policy restriction',
);

export const SAYS_AUTOMATIC = phrase(
    'auto(ma[a-z]*)?[- ]?(reply|response|responder|antwo|svar|vasta?us|odpo[vw]|odgovor|risposta|válasz|atbilde|atsakymas)',
    '(réponse|respuesta|resposta|risposta|răspuns|odpowiedź) automat|otomatik (yanıt|cevap)',
    'abwesenheits(notiz|nachricht|meldung)|afwezigheidsbericht|message d.absence',
    'samodejni odgovor|balasan (oto|auto)mati|trả lời tự động|ตอบกลับอัตโนมัติ',
    'авто(матич[а-я]+ )?(ответ|відповідь|отговор)|αυτόματη απάντηση|תשובה אוטומטית|رد تلقائي',
    '自動(応答|返信|回覆)|自动(回复|答复)|자동 ?(회신|응답)',
);

export const SAYS_AWAY = phrase(
    'out[- ]of[- ](the )?office|ooo(?![a-z])|away (from (the|my) |until|till)|(am|i.m|be|currently) (away|travell?ing)',
    '(^|on )(vacation|holiday)|on ([a-z]+ )?leave|(annual|[mp]aternity|parental) leave|office (is |will be )?closed',
    'abwesen|nicht (im (büro|haus)|erreichbar)|außer haus|urlaub|absente?(?![a-z])|^absence|en congé|en vacances',
    'fuera de (la )?oficina|vacaciones|ausente|ausencia|fora do escritório|férias|fuori (sede|ufficio)|assente|in ferie',
    'afwezig|niet aanwezig|vakantie|frånvar|på semester|fravær|ikke til stede|på ferie|poissa|lomalla',
    'poza biurem|nieobecn|urlop|mimo kancelář|dovolen|szabadság|ofis dışında|отпуск|вне офиса|отсутству',
    '不在|休暇|休假|外出|부재|휴가',
);

export const ACKNOWLEDGES = phrase(
    '(received|got) your (e-?mail|message|request|[ei]nquiry)|(request|ticket|case|message|[ei]nquiry).{0,20} (has been|was) (received|created|opened|logged)',
    '^(request|ticket|case|message) (received|created|opened)|eingangsbestätigung|accusé de réception',
    'ihre (nachricht|anfrage|e-?mail) (erhalten|ist .{0,20}eingegangen)|bien reçu votre (demande|message)',
    'hemos recibido [st]u|abbiamo ricevuto (la|il) [st]u|recebemos (a |o )?(sua|seu)|uw (bericht|aanvraag) .{0,20}ontvangen',
    '受け付けました|(обращение|заявка) .{0,20}(зарегистрирован|принят)',
);

export const UNATTENDED = phrase(
    '(mailbox|inbox|address|account) is (not|no longer) (being )?(monitored|checked|read|in use|active)|unmonitored',
    'do not (reply|respond) to this|antworten sie nicht|ne pas (y )?répondre|no responda a este',
    '(verify|confirm|prove) (that )?you are (a )?(human|real)',
);

/** The parts of a form letter: a stock thanks, a return, poor access, a deputy, a queue, a number. */
export const FORMULAS = [
    phrase(
        'thanks?( you)? for (your (e-?mail|message|[ei]nquiry)|contacting|writing|reaching out)|(respond|reply) to your (e-?mail|message)',
        'dank für ihre (nachricht|e-?mail|anfrage)|ihre e-?mail beantworten|(pour|de) votre (message|courriel)',
        'gracias por [st]u (mensaje|correo)|bedankt voor (uw|je) (bericht|e-?mail)',
    ),
    phrase(
        '(when|until) i (return|am back)|(on|upon|after) my return|i (will )?return (on|in)|not return until|returning |back on ',
        'meiner rückkehr|à mon retour|a mi (regreso|vuelta)|al mio rientro|meu retorno|na mijn terugkomst',
    ),
    phrase(
        '(limited|no|intermittent) (access to (my )?e-?mail|e-?mail access)|nicht weitergeleitet',
        'accès limité|acceso limitado|accesso limitato|(sem|com pouco) acesso|acesso limitado|beperkt toegang',
    ),
    phrase(
        '(for|if).{0,30} (urgent|immediate (assistance|help|attention))|in case of (an )?emergency|(in|during) my absence|please direct ',
        'dringenden (fällen|angelegenheiten)|cas d.urgence|asuntos urgentes|caso de urgência|per urgenze|dringende zaken',
    ),
    phrase(
        'within [0-9-]+ (business |working )?(hours|days)|(member of our|our support) (team|staff)|representative will',
        'is no longer (with|employed)|schnellstmöglich|meilleurs délais|a la (mayor )?brevedad|zo spoedig mogelijk',
    ),
    phrase(
        '(ticket|case|request|reference|caso|vorgang|dossier)[a-z :#(-]{1,16}[0-9]{3}|reply above this line',
    ),
];

/** Wording that takes up what was said, which a form letter cannot. */
export const CONVERSES = phrase(
    '(interested|interesting|let.?s|let us (talk|meet|do|set)|would like (a|the)|(sounds|looks) (good|great|useful|relevant)|yes)(?![a-z])',
    'sorry for the (slow|late|delay)|i was |back from |looping in|send (me|us|it|over)|sent from my |get outlook for',
    '(?<!wenn sie )interess(e|a|ant|iert|ado)(?![a-z])|интерес',
);

export const FIRST_PERSON = /(^| )(i|me|my)[ '’.,]/;

/** A sentence of its own, as opposed to "I assume this is an automated message". */
export const ADMITS_AUTOMATIC = new RegExp(
    `(?<![a-z] |[a-z])(?:${anyOf(
        '(please note,? (that )?)?this (e-?mail |message |reply )?is an? auto[a-z-]*( generated)? ?(e-?mail|message|reply|response|notif|acknowledg|confirm|out)',
        'this (e-?mail|message|reply) (was|is|has been) (automatically (generated|sent)|(generated|sent) automatically)',
        'dies ist eine automatisch|diese (e-?mail|nachricht) wurde automatisch|ceci est une? (réponse|message) automatique',
        'est[ae] es una? (respuesta|mensaje) automátic|questa è una risposta automatica|dit is een automatisch',
        'esta é uma (resposta|mensagem) automática|メールは.{0,20}自動(送信|返信|配信)|это автоматическ',
    )})`,
    'u',
);

export const COMPLAINT_SUBJECT = phrase(
    'abuse report|feedback (loop|report)|complaint about message|spam (complaint|report)',
);

/** A whole line, or a whole subject, that is an order to stop. */
export const OPT_OUT_WORD = new RegExp(
    `^(?:please,? |bitte |graag |por favor,? )?(?:${anyOf(
        'unsubscribe|stop|remove|opt[- ]?out|abmelden|abbestellen|austragen|désabonner|désinscription|désinscrire',
        'baja|cancellami|disiscrivimi|descadastrar|afmelden|uitschrijven|avregistrera|отписаться|配信停止|退订|수신 ?거부',
    )})(?:,? (?:please|bitte|now|thanks|thank you))?[.!]*$`,
    'u',
);

export const OPT_OUT_REQUEST = phrase(
    '(unsubscribe (me|us)|opt (me|us) out)(?![a-z])|(delete|erase) my (personal )?(data|details)',
    '(remove|take|delete|drop) (me|us|my (e-?mail|address|name|details)( address)?) (from|off)( of)? (your|this|these|the|all|any|future) (?!b?cc)([a-z-]+ )?(list|database|distribution|e-?mails|mailing|sequence|records|contacts|system)',
    'please (unsubscribe|remove (me|us))[.!]*$|^remove (me|us)[.!]*$|(i want|i.d like|i would like|i wish) to (unsubscribe|opt out|be (removed|unsubscribed))',
    'stop (e-?mailing|mailing|contacting|spamming|messaging|writing to)( me| us|[.!]|$)|stop sending (me |us |these |your )+(e-?mails|messages)',
    '(not|don.?t|never) (e-?mail|contact|write to) (me|us)( (again|any ?more|further)|[.!]|$)|(not|don.?t) send (me|us) (any )?(more|further) (e-?mails|messages)',
    '(i|we) (do not|don.?t|no longer) (want|wish) to (be contacted|receive (any |these |your )?(more |further )?(e-?mails|messages))',
    'keine weiteren (e-?mails|nachrichten)|mich aus (ihrem|dem|ihrer|der) (verteiler|liste)|nicht mehr (kontaktieren|anschreiben)|löschen sie meine daten',
    '(désinscri|désabonn)[a-z]+[- ]moi|me (désinscrire|désabonner|retirer de votre)|ne (me contactez|m.écrivez) plus|ne plus me contacter',
    '(darme|denme|dame|deme) de baja|(elimin|borr|quit)[a-z]+me de [st]u|(no|não) me (escriban?|contacten?|envien?) (más|mais)',
    '(cancellatemi|rimuovetemi)|(cancellarmi|rimuovermi) dalla|non contattarmi più|(me remova|remova-me) da',
    '(verwijder|haal) (mij|me) (van|uit) (uw|de|jullie) |schrijf (mij|me) uit|proszę o (usunięcie|wypisanie) m',
    'отпишите меня|удалите меня из|больше не пишите|配信を?停止して|请勿再发|不要再发',
);

/** A sentence that declines to opt out, or a signature's offer to its own readers. */
export const NO_REQUEST = phrase(
    '(do not|don.?t|no need to|not asking you to) (unsubscribe|opt|remove|take|delete|drop|stop)',
    'if you (do not|don.?t|no longer|would (like|prefer)|prefer|wish|want) (want |wish |not )?to (receive|be |unsubscribe|opt|stop)',
    '(wenn|falls|sollten) sie keine|si vous ne souhaitez plus|si no desea',
);
