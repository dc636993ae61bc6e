"""Grammatical and lexical cues that a sentence makes a request or a proposal."""

import math
import re

from topcard.analysis.builtin.sentences import normalize_apostrophes

MAX_SENTENCE_LENGTH = 400
FEATURE_NORM = 2.0
MIN_CUE_COUNT = 4

_CONTACT_VERBS = "call|e-?mail|contact|reply|respond|phone|text|ping|write|fax|page|reach"
_TASK_VERBS = (
    "send|forward|review|check|confirm|approve|sign|submit|complete|fill|update|add|remove|print"
    "|prepare|provide|schedule|set|book|arrange|bring|pay|return|share|upload|read|look|take|make"
    "|give|get|put|tell|ask|advise|verify|change|fix|keep|hold|pick|come|join|attend|register"
    "|rsvp|help|handle|follow|work|talk|discuss|meet|plan|use|try|go|find|remember|remind|let"
    "|start|stop|run|order|buy|leave|include|consider|think|save|copy|delete|cancel|renew"
    "|select|choose|enter|apply|finish|begin|have a|open|create|install|post|invite|vote|note"
)
_LINK_VERBS = "click|visit|download|learn|see|view|shop|discover|enjoy|watch|browse|log"
_ACTION_VERBS = f"{_CONTACT_VERBS}|{_TASK_VERBS}"
_PROPOSAL_WORDS = "like|love|want(?:ed)?|need|hope|happy|should|can|could|let's"
_MEETING_VERBS = (
    "meet|discuss|talk|speak|get together|chat|visit|schedule|set up|go over|sit down|call"
    "|have (?:lunch|dinner)"
)
_DAYS = "today|tomorrow|tonight|(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:next|this) week"
_LEAD_WORDS = "(?:(?:and|also|so|then|just|now|but|or|ok|okay|otherwise|simply),? ){0,2}"
_START = rf"^\W{{0,4}}{_LEAD_WORDS}"
_CLAUSE_START = rf"(?:[,;:]|\s-|--)\s?{_LEAD_WORDS}"

_CUES = {
    "please": r"\b(?:please|pls|plz|kindly)\b",
    "please_action": rf"\b(?:please|pls|plz|kindly),? (?:\w+ )?(?:{_ACTION_VERBS})\b",
    "please_inform": r"\bplease (?:note|find|see|be (?:advised|aware)|accept|excuse|disregard)",
    "modal_you": r"\b(?:can|could|would|will) (?:you|u|someone|somebody|one of you|either of)\b",
    "modal_we": r"\b(?:can|could|shall|should|may) (?:we|i)\b",
    "question": r"\?",
    "auxiliary_question": rf"{_START}(?:do|does|did|are|is|have|has|was|were) (?:you|we)\b",
    "open_question": rf"{_START}(?:what|why|how|who|where|which)\b",
    "suggestion_question": r"\b(?:how|what) about\b|\bwhy (?:don'?t|not)\b|\bwhat (?:time|day)\b",
    "invitation": r"\b(?:you (?:like|want|care|mind|interested|willing)|wanna|invited?)\b",
    "availability": r"\b(?:available|availability|convenient|free (?:on|for|to|at)|works? for)\b",
    "let_me_know": r"\blet (?:me|us|\w+) know\b|\blmk\b|\bget back to (?:me|us)\b",
    "keep_informed": r"\bkeep (?:me|us)\b|\b(?:tell|give|send|e-?mail|call|show) (?:me|us)\b",
    "lets": r"\blet'?s\b",
    "imperative_contact": rf"{_START}(?:{_CONTACT_VERBS})\b",
    "imperative_task": rf"{_START}(?:{_TASK_VERBS})\b",
    "imperative_link": rf"(?:{_START}|{_CLAUSE_START}|please )(?:{_LINK_VERBS})\b",
    "imperative_clause": rf"{_CLAUSE_START}(?:{_ACTION_VERBS})\b",
    "reminder": r"\b(?:don'?t forget|do not forget|(?:make|be) sure|remember to|reminder)\b",
    "you_obligation": r"\byou(?:'ll| will)? (?:\w+ )?(?:need|must|should|have to|ought)\b",
    "you_option": r"\byou (?:can|could|may|might)\b",
    "we_obligation": r"\bwe(?:'ll| will)? (?:\w+ )?(?:need|must|should|have to|ought)\b",
    "we_option": r"\b(?:we (?:can|could|might)|(?:maybe|perhaps) (?:we|you))\b",
    "speaker_need": r"\b(?:i|we) (?:\w+ )?need\b",
    "speaker_wish": r"\b(?:i|we)(?:'d| would) (?:\w+ )?(?:like|love|prefer)\b|\b(?:i|we) want\b",
    "wish_for_you": r"\b(?:like|want|need|ask|asking|encourage|urge|invite) (?:for |that )?you\b",
    "need_from_you": r"\b(?:need|like|want|appreciate|awaiting|for) your\b|\bfrom you\b",
    "appreciation": r"\bappreciate|\b(?:would|it'd) be (?:\w+ )?(?:great|helpful|good|nice)\b",
    "suggestion": r"\b(?:suggest|propose|recommend|request(?:ed|ing)?|wondering|hoping)\b",
    "if_you_could": r"\bif you (?:can|could|would|get a|have (?:a|time))\b|\bwhen you\b",
    "conditional": r"\bif\b",
    "courtesy": r"\b(?:questions?|hesitate|feel free)\b",
    "meeting": r"\b(?:meet|get together|lunch|dinner|coffee|drinks?|chat|catch up|talk)\b",
    "meeting_noun": r"\b(?:meeting|conference|appointment|interview)\b",
    "discussion": r"\bdiscuss\b",
    "contact_verb": r"\b(?:call|contact|reply|respond)\b",
    "delivery_verb": r"\b(?:send|forward|provide|submit|return)\b",
    "review_verb": r"\b(?:review|look at|take a look|check|comments?|thoughts|feedback)\b",
    "scheduling_verb": r"\b(?:schedule|set up|arrange|attend|join|plan)\b",
    "time": rf"\b(?:{_DAYS})\b",
    "urgency": r"\b(?:asap|as soon as|urgent|immediately|deadline|no later than)\b",
    "second_person": r"\b(?:you|your)\b",
    "object_me": r"\b(?:me|us)\b",
    "speaker_subject": rf"{_START}i\b",
    "speaker_commitment": r"\b(?:i|we)(?:'ll| will| am going to|'m going to)\b",
    "third_person": r"\b(?:he|she|they)\b",
    "nominal_subject": rf"{_START}(?:the|this|it|there|that|these|our|a|an)\b",
    "past_tense": r"\b(?:was|were|had|did|said|sent|told|(?:i|we|he|she|they) \w{2,15}ed)\b",
    "copula": r"\b(?:is|are)\b",
    "negation": r"n't\b|\b(?:not|never|no)\b",
    "thanks": r"\b(?:thanks?|hope|glad|sorry|look(?:ing)? forward)\b",
    "attachment": r"\b(?:attached|enclosed)\b",
    "possibility": r"\b(?:is it|would it be|if) possible\b|\bany chance\b|\bto see if\b",
    "get_together": r"\b(?:get(?:ting)? together|meet (?:with )?you|join (?:you|us|me)|see you)\b",
    "prohibition": rf"{_START}(?:don'?t|do not)\b",
    "mail_settings": r"\b(?:inbox|address book|unsubscribe|preferences|e-?mails|help cent\w+)\b",
    "leading_please": rf"{_START}(?:please|pls)\b",
    "conditional_please": r"\bif\b.*\bplease\b",
    "conditional_time": rf"\bif\b.*\b(?:{_DAYS})\b|\b(?:{_DAYS})\b.*\bif\b",
    "support_offer": r"\b(?:questions?|concerns|problems?|assistance)\b.*\b(?:please|contact)\b",
    "company_voice": r"\b(?:contact|e-?mail|reach|visit|follow|add|call) us\b|\bus at\b",
    "subscription": r"\b(?:subscription|wish to|no longer|continue to|to receive)\b",
    "link_instruction": r"\bclick\b",
    "willingness": r"\b(?:happy|glad|pleased|willing|love) to\b|\binterested in\b",
    "opinion": r"\b(?:you think|works?\W*$|any ?time|sound good)",
    "phone_request": r"\b(?:a (?:call|ring|shout|buzz)|to (?:speak|talk|meet)|discussion)\b",
    "hypothetical": r"\b(?:would|could|shall)\b",
    "final_question": r"\?\W*$",
    "indirect_question": r"\b(?:wondering|curious|wanted to (?:know|see|ask|check))",
    "vocative_request": rf"^\w+ ?[,:-]+ ?(?:please|can|could|{_ACTION_VERBS})\b",
    "advice": r"\b(?:may|might|will|'ll) want to\b|\b(?:i|we) (?:would )?(?:suggest|recommend)",
    "necessity": r"\bneeds? to\b",
    "meeting_proposal": rf"\b(?:{_PROPOSAL_WORDS})(?: to)? (?:\w+ )?(?:{_MEETING_VERBS})\b",
    "contact_promise": r"\b(?:i|we)(?:'ll| will) (?:\w+ )?(?:call|give you|meet|contact|get back)",
    "time_acceptance": r"\bworks? (?:\w+ )?for (?:me|you|us)",
    "clock_time": r"\d ?[ap]\.?m|\d:\d\d",
    "optional_offer": r"\bif you(?:'d| would| do not| don't| still){0,2} (?:like|want|wish)\b",
    "speaker_offer": r"\blet (?:me|us) (?!know)",
    "farewell": rf"look(?:ing)? forward|{_START}(?:see|talk (?:to|with)) you",
    "negated_past": r"\b(?:did|would|have)(?: not|n't)\b",
    "unfinished": r"[a-z,]\s*$",
    "marketing": r"\b(?:free|offers?|click|online|website|subscri\w+|receive)\b|!|\$|%",
}
DIRECTIVE_CUES = frozenset(
    {
        "please",
        "question",
        "modal_you",
        "modal_we",
        "auxiliary_question",
        "invitation",
        "let_me_know",
        "keep_informed",
        "lets",
        "imperative_contact",
        "imperative_task",
        "imperative_clause",
        "vocative_request",
        "reminder",
        "prohibition",
        "you_obligation",
        "we_obligation",
        "speaker_need",
        "speaker_wish",
        "wish_for_you",
        "need_from_you",
        "appreciation",
        "if_you_could",
        "possibility",
        "indirect_question",
        "advice",
    }
)
"""The cues that address the reader. "I will call you on Friday" has none of them."""
_CUE_PATTERNS = {name: re.compile(pattern) for name, pattern in _CUES.items()}


def extract_request_features(sentence: str) -> dict[str, float]:
    text = normalize_apostrophes(sentence[:MAX_SENTENCE_LENGTH]).lower()
    names = [name for name, pattern in _CUE_PATTERNS.items() if pattern.search(text)]
    # A long sentence matches many cues by chance, so the vector is scaled to a constant norm.
    return dict.fromkeys(names, FEATURE_NORM / math.sqrt(max(MIN_CUE_COUNT, len(names))))
