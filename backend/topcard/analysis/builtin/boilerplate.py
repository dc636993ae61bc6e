"""Recognises the parts of an email body that carry no content."""

import re

_GREETING_WORDS = (
    r"hi|hello|hey|hiya|dear|greetings|good (?:morning|afternoon|evening|day)|morning"
    r"|hola|querid[oa]|estimad[oa]s?|bonjour|bonsoir|salut|cher|chère|hallo|liebe[rs]?"
    r"|sehr geehrter?|guten (?:tag|morgen)|ciao|gentile|olá|oi|prezad[oa]|hej|hoi|beste"
    r"|привет|здравствуйте|добрый день|уважаем(?:ый|ая)|مرحبا|مرحباً|שלום|नमस्ते"
)
_NAME = r"[^\W\d_][\w'’.-]{0,24}"
_CAPITALISED_NAME = r"[A-ZÀ-ÞА-Я][\w'’.]{0,24}"
_NAME_LIST = rf"{_CAPITALISED_NAME}(?:(?: and | & | ?/ ?|, | ){_CAPITALISED_NAME}){{0,3}}"
_ANSWER_WORDS = (
    r"(?:Yes|Yep|No|Nope|Sure|OK|Ok|Okay|Thanks|Great|Perfect|Fine|Done|Sorry|\w{4,12}ed)\b"
)

BARE_NAME_PATTERN = re.compile(rf"(?!{_ANSWER_WORDS})[A-Z][a-z]{{1,15}}")

GREETING_PATTERN = re.compile(
    # "Hi Sam," and "Hello!", on their own line or before the first sentence.
    rf"¡?(?i:{_GREETING_WORDS})(?:,? (?:{_NAME_LIST}|{_NAME}(?: {_NAME})?(?=[,:!]|$)))?"
    r"(?: ?[,:;!.،]+| [-–—]+|$)\s*"
    r"|(?:All|Team|Everyone|Folks|Guys|Ladies and Gentlemen)(?:[,:]| [-–—]+) ?(?=[A-Z]|$)"
    # A line that holds only names, such as "Sam and Lee:".
    rf"|(?!{_ANSWER_WORDS}){_NAME_LIST} ?(?:[,:;]|[-–—]+)$"
    r"|(?:مرحباً|مرحبا) \w{1,20}،$|.{1,12}(?:様|さま|さん|님)[,、]?$"
    r"|.{0,12}(?:你好|您好|こんにちは|안녕하세요)[,，:：!！。.、]?\s*"
)

NAME_LINE_PATTERN = re.compile(
    rf"[-–—]? ?(?P<name>{_CAPITALISED_NAME})(?: {_CAPITALISED_NAME}){{0,3}}"
)

SIGN_OFF_PATTERN = re.compile(
    r"(?:(?:many )?thanks(?: again| so much| a lot| in advance)?|thank you|thx|cheers|best"
    r"|(?:(?:thanks and|best|kind|warm|warmest) )?regards|best wishes|all the best|warmly"
    r"|(?:yours )?sincerely|yours(?: truly| faithfully)?|(?:lots of )?love(?: you)?|take care"
    r"|(?:talk|speak|see you) soon|(?:un )?saludos?|un abrazo|gracias|cordialement|merci"
    r"|(?:viele|liebe|beste|mit freundlichen) grü(?:ß|ss)en?|с уважением|спасибо)"
    rf"(?:[,.!]{{0,3}}|[,.!]? [-–—]? ?(?-i:{_NAME_LIST})\.?)",
    re.IGNORECASE,
)

FOOTER_PATTERN = re.compile(
    r"unsubscribe|opt[ -]out\b|all rights reserved|©|\bcopyright (?:\(c\) ?)?\d{4}"
    r"|you(?:'re| are| have|'ve)? (?:currently )?(?:receiv(?:ed|ing)|getting|subscribed) "
    r"(?:this|these|to|as)\b"
    r"|this (?:e-?mail|message|newsletter) (?:was sent (?:to|by|from)|is (?:intended|confidential"
    r"|the property)|(?:and any|may contain|contains confidential))"
    r"|intended recipient|privacy (?:policy|notice|statement)|terms (?:of (?:use|service)|apply)"
    r"|(?:manage|update|change) (?:your )?(?:e-?mail |notification )?(?:preferences|subscription)"
    r"|(?:do not|don't) (?:reply|respond) (?:directly )?to this|automat\w+ (?:e-?mail|message)\b"
    r"|to be removed from|^sent (?:from my|via|with)\b|^get outlook for"
    r"|\b(?:download|get) (?:the|our) (?:\w+ ){0,3}app\b|^get (?:\w+ ){1,3}on your phone"
    r"|^get your free|^visit (?:our|the) (?:help|support)\b|^questions\?$"
    r"|\b(?:fax|cell|office|mobile|tel)[:;.] ?[+(]?\d[\d ().-]{8}|\d{4} (?:fax|cell)\b",
    re.IGNORECASE,
)

NAVIGATION_PATTERN = re.compile(
    r"(?:view|read|open|see) (?:\w+ ){0,3}(?:in (?:your |a |the )?(?:web )?browser|online\b"
    r"|as a web ?page|on the web)|(?:trouble|problems?|difficulty) (?:viewing|reading|seeing)"
    r"|(?:can't|cannot|unable to) (?:see|view|read) (?:this|the|images)|not displaying"
    r"|web version|(?:address book|safe senders?)\b|^(?:advertisement|sponsored)\b"
    r"|^(?:caution|warning|external)\b.{0,60}(?:outside|external)|reply above this line"
    r"|^(?:from|to|cc|bcc|sent|date|subject|reply-to|importance|url|message-id) ?:|\bwrote:$"
    r"|(?:original|forwarded) message|forwarded by|pgp sign|^hash: | \| .{1,40} \| "
    r"|</?(?:script|style|table|font|html|body|embedded)\b|\{ ?[\w-]{1,30}: ?[^;]{1,60};",
    re.IGNORECASE,
)

COURTESY_PATTERN = re.compile(
    r"^(?:i |we )?(?:hope|trust) (?:that )?(?:you|this|all|your|everything|things|the week)"
    r"|^how(?: are|'s| is| was| have) (?:you|it going|things|everything|your (?:week|day))"
    r"|^(?:many )?thank(?:s| you)\b[^,;:?\d–—]{0,60}$"
    r"|^(?:sorry|apologies) for\b[^,;]{0,40}$"
    r"|\b(?:any|you have|with|further|other) (?:\w+ )?(?:questions?|concerns|queries)\b"
    r"|\bif you have (?:any )?(?:trouble|problems)|^for (?:more|further) (?:info|details)"
    r"|^no (?:action|reply|need to)\b|^nothing (?:is )?(?:needed|to do)\b"
    r"|\bif\b.{0,80}anything else"
    r"|be of (?:any |further )?(?:help|assistance)|^hope(?:fully)? (?:this|that)\b"
    r"|hesitate to|feel free to|(?:need|want) anything else|look(?:ing)? forward to"
    r"|^have an? (?:good|great|nice|lovely)|^happy (?:monday|friday|new year)\W*$"
    r"|^(?:just )?(?:a )?(?:quick (?:one|question|note|update)|fyi|good news|heads[ -]up)\W*$"
    r"|(?:ignore|disregard) this|^if (?:this was|you did(?:n't| not))|\bclick (?:here|below)"
    r"|\bwelcome (?:back )?to (?:\S+ ){0,4}(?:newsletter|edition|issue)\b"
    r"|^(?:great|perfect|got it|noted|cheers|thx)(?:,? thank(?:s| you))?\W*$"
    r"|^espero que|^أتمنى أن|^j'espère que|^ich hoffe|お世話になって|お疲れ様|よろしくお願い",
    re.IGNORECASE,
)
"""Sentences that belong to the body but say nothing specific to this email."""
