"""The words that mark a number as a login code, or as some other number. Input is lower-case."""

import re


def _compile_alternatives(
    *alternatives: str, prefix: str = "", suffix: str = ""
) -> re.Pattern[str]:
    return re.compile(f"{prefix}(?:{'|'.join(alternatives)}){suffix}")


_WORD_START = r"(?<![a-z])"
_WORD_END = r"(?![a-z])"

CODE_NOUN = _compile_alternatives(
    r"(?:code|kode|kod(?:a|u|unuz)?|koodi|c[oó]digo|codice|(?<![a-z])cod|pin|otp|tan|2fa|mfa"
    r"|token|clave"
    rf"|password|passwort|kennwort|senha|contraseña|mot de passe|şifre\w{{0,4}}|mã){_WORD_END}",
    r"verification number|口令|密[码碼]",
    r"код|пароль|κωδικ|קוד|رمز|كود|کد|कोड|ओटीपी|รหัส",
    r"[验驗][证證][码碼]|校[验驗][码碼]|[动動][态態]密?[码碼]|[确確][认認][码碼]|安全[码碼]|代[码碼]|[认認][证證][码碼]",
    r"コード|認証番号|確認番号|パスワード|인증\s?번호|코드",
)
"""Matches the end of a word too, for compounds such as "Bestätigungscode"."""

AUTHENTICATION = _compile_alternatives(
    r"verif|v[eé]rifi|weryfik|authenti|autenti|one[ -]?time|single[ -]use|two[ -](?:factor|step)",
    rf"{_WORD_START}(?:otp|2fa|mfa|2-step|m?tan){_WORD_END}",
    rf"{_WORD_START}(?:log|sign)(?:ging|ing)?[ -]?(?:in|on|up|into){_WORD_END}",
    r"security (?:code|pin)|activation|validat|(?:password )?reset",
    r"(?:not|never|n't) (?:share|give)|confirm your (?:e-?mail|account|identity|phone)|temporary",
    r"bestätig|sicherheits|anmelde|einmal|connexion|sécurité|usage unique|seguridad|segurança",
    r"sicurezza|acce?ss?o\b|inicio de sesión|inlog|beveilig|engångs|doğrulama|onay",
    r"x[aá]c (?:minh|th[ựu]c)",
    r"подтвер|провероч|вход|авториз|никому|підтвер|אימות|تحقق|تأكيد|सत्यापन|ओटीपी|ยืนยัน",
    r"[验驗][证證]|校[验驗]|[动動][态態]|登[录錄入]|[认認][证證]|安全[码碼]|認証|確認|[确][认]|ワンタイム|ログイン|인증",
)

OTHER_CODE_QUALIFIER = _compile_alternatives(
    r"promo\w{0,8}|discount|coupon|voucher|offer|gift(?: card)?|referral|invite|rabatt|gutschein",
    r"zip|post(?:al)?|area|country|dial(?:ing)?|sort|swift|bank|branch|tax|billing|dress",
    r"cost(?: cent(?:er|re))?|budget|department|customer|support",
    r"error|status|exit|fault|source|product|item|course|class|project|employee|reference|bar|qr",
    r"tracking|order|booking|reservation|transaction|pick-?up|collection|delivery|locker",
    r"card|sim|voicemail|(?:e-)?ticket|(?:failed|exited) with|return(?:s|ed)",
    r"door|gate|garage|alarm|lock(?:box)?|building|entry|wi-?fi|room|meeting|conference",
    r"backup|recovery|participant|attendee|host|leader|uni|en|de(?=code)|промо|优惠|邮政|クーポン",
    prefix=_WORD_START,
    suffix=r"[ -]?\Z",
)
"""Directly before the noun: "promo code"."""

ONE_TIME_QUALIFIER = re.compile(r"(?:one[ -]?time|single[ -]use|temporary) (?:\w{1,15} )?\Z")
"""Directly before "password", which otherwise names the account's own password."""

OTHER_CODE_COMPLEMENT = re.compile(
    r" (?:postal|promo|de (?:descuento|desconto|réduction|suivi|rastre|reserva|barras)|sconto"
    r"|review|of conduct|freeze|changes?\b)"
)
"""Directly after the noun: "code postal"."""

OTHER_PURPOSE = _compile_alternatives(
    r"meeting (?:id|number)|dial[ -]?in|join (?:by phone|zoom|the (?:call|meeting))|webinar",
    r"conference|zoom\.us|meet\.google|webex|toll[ -]free|bridge",
    r"reservation|booking|itinerary|flight|check-in|(?:code|pin) (?:for|to) (?:the|my|our)\b",
    r"checkout|[\d%] off\b|discount|coupon|free shipping|redeem|\boffer\b|gift card|card number",
    r"receipt|approved",
    # A login code is typed, never told to a person.
    r"(?<!not )(?<!never )(?<!n't )\b(?:give|tell|show|quote) (?:it|the|this)\b",
    r"\b(?:door|gate|garage|lockbox|locker|keypad|parcel|wi-?fi)\b",
)
"""Nearby, these explain a code whose own name has no authentication word."""

POSSESSIVE = _compile_alternatives(
    r"your|ihr|dein|votre|ton|tu|su|seu|tuo|je|uw|din|twój|ваш",
    prefix=r"\b",
    suffix=r" (?:[\w.!&'-]{1,20} ){0,3}[\w-]{0,20}\Z",
)

OTHER_NUMBER_LABEL = _compile_alternatives(
    r"order|invoice|ref(?:erence)?|ticket|case|tracking|transaction|txn|id|zip|suite|box|ext",
    r"(?<!your )account|acct|a/c|card|ending(?: in| with)?|amount|total|balance",
    r"call(?: us)?(?: at| on)?|phone|tel|fax|(?:text|reply|sms|send)(?: \w{1,10})? to",
    r"version|build|port|room|copyright|since|rs|inr|usd|eur|gbp|flight|error",
    prefix=r"(?:\b",
    suffix=r"\.?(?: (?:number|no\.?|id))?[:#\s]{0,3}|[$£€¥₹©*#] ?|尾号|订单号?)\Z",
)

OTHER_NUMBER_UNIT = re.compile(
    r" ?(?:[%€£$元円원年년]"
    r"|(?:usd|eur|gbp|inr|dollars|euros?|points|miles|items|users|lines|руб)\b)"
    r"| (?:\w{1,15} ){1,2}(?:street|st|avenue|ave|road|rd|blvd|parkway|pkwy|drive|way)\b"
)

DIRECT_LINK = re.compile(
    r"(?:[\s:=\-–—\[(【「\"'*#>]|is|ist|lautet|est|es|é|è|är|er|là|为|為|是|は|는|은|הוא|هو){0,12}"
)
"""All of the text between a noun and its number, as in "code is: 123456"."""

INTRODUCING_LINK = re.compile(
    r"(?:[:：]|\b(?:is|ist|lautet|est|es|é|è|är|er|là|הוא|هو)|[为為是は])[\s\[(\"*]{0,8}\Z"
)
"""The end of a longer text between a noun and its number, as in "code for Acme is 123456"."""

REVERSE_LINK = re.compile(
    r"[\s\])】」*\"]{0,3}(?:(?:is|as|ist|est|es|é|è|är|er|l[aà]|to|[-–—:])\s"
    r"|[(\u3040-\u9fff]|your\s|ваш\s)"
    r"(?:[^.!?\n]|\.\w){0,60}"
)
"""All of the text between a number and a later noun, as in "123456 is your Acme code"."""

ENTRY_VERB = re.compile(r"\b(?:use|enter|type|input)[: ]{1,2}(?:[a-z]{1,3}-)?\Z")
ENTRY_PURPOSE = re.compile(
    r"\b(?:to|for) (?:[\w-]{1,15} ){0,3}(?:verif|authenticat|authori[sz]|log ?in|sign[ -]?in)"
    r"|to (?:confirm|approve) your|as your (?:[\w-]{1,15} ){0,2}password"
)
"""With `ENTRY_VERB`, marks a code that has no noun: "enter 123456 to sign in"."""

VERIFICATION_REQUEST = re.compile(
    r"(?:verify|confirm) your (?:e-?mail|account|identity|phone)|(?:not|never|n't) share"
    r"|\b(?:enter|type)\b[^.\n]{0,40}\bto (?:log|sign)[ -]?in|[验驗][证證]您"
)
"""Marks a number on its own line as a code."""

ORIGIN_BINDING = re.compile(r"@[\w.-]{3,60} #\Z")
"""The standard form "@example.com #123456" that browsers read for autofill."""
