"""Recognises where a clause starts in speech that has no punctuation."""

from collections.abc import Sequence

from topcard.analysis.drafting.words import (
    ADVERBS,
    AUXILIARIES,
    COORDINATORS,
    DETERMINERS,
    MODALS,
    OBJECT_PRONOUNS,
    PREPOSITIONS,
    QUESTION_WORDS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    ValueKind,
    compile_phrases,
    get_value_kind,
    get_word,
    is_contracted_subject,
    is_finite_verb,
    is_past_verb,
    match_phrase,
    normalize_word,
    parse_word_set,
)

# A clause that follows one of these words is its complement: "I think we should".
EMBEDDING_WORDS = parse_word_set(
    "think thought know knew hope hoping guess believe say said says hear heard see sure sorry "
    "glad afraid happy realize realise suggest assume promise wish mean means seems confirm "
    "mention mentioned note noticed understand feel bet suppose case whether maybe perhaps "
    "hopefully unfortunately otherwise then anything everything something whatever wherever "
    "wondering check remember forgot agree agreed expect"
)
CONNECTING_WORDS = (
    COORDINATORS
    | SUBORDINATORS
    | QUESTION_WORDS
    | PREPOSITIONS
    | AUXILIARIES
    | (DETERMINERS - {"this", "that", "these", "those", "her", "all"})
    | parse_word_set("i we they he she not please let next last very let's")
)
FORMULA = compile_phrases(
    "(?:many )?thanks|thank you|sorry|apologies|congratulations|congrats|let me know|let us know"
    "|let's|looking forward|see you|(?:talk|speak) (?:to you )?(?:soon|then|later|tomorrow)"
    "|have a (?:great|good|nice|lovely|safe|wonderful)|hope(?:fully)?|feel free|unfortunately"
    "|no (?:worries|rush|problem|need)|happy (?:to|birthday)|otherwise|good luck|well done"
    "|(?:great|good|nice) (?:job|work)|keep me posted|don't (?:worry|forget)|can't wait|take care"
    "|go ahead|just (?:wanted|checking|let|send|keep)|take your time|just one (?:thing|question)"
    "|please [a-z]+|if (?:not|so)"
)
INVERTED_QUESTION = compile_phrases(
    "(?:can|could|would|will|should|shall|may|did|won't|can't|wouldn't|couldn't|didn't)"
    " (?:i|you|we|he|she|they|it|that|this|there|someone|anyone|somebody)"
    "|(?:do|don't|have|haven't) (?:i|you|we|they)|(?:are|aren't|were) (?:you|we|they|there)"
    "|(?:is|isn't|was|has) (?:it|there|he|she|anyone)|is that (?:ok|okay|alright|right|possible)"
    "|am i|does (?!not)[a-z0-9:]+|any chance|any (?:updates?|news|thoughts|ideas)$"
)
OPEN_QUESTION = compile_phrases(
    "(?:what|when|where|who|why|how|which)(?:'s| (?:time |day |one |much |many |long |soon |else )?"
    "(?:is|are|was|were|do|does|did|can|could|will|would|should|shall|have|has|works|suits))"
    "|(?:how|what) about|how (?:much|many|long) [a-z]+ (?:is|are|do|does|will|should)"
)
# A verb that is also a common noun needs an object that cannot follow the noun.
IMPERATIVE = compile_phrases(
    "(?:bring|send|pick|take|give|tell|choose|grab|leave|put|keep|ask|add|invite|enjoy|ignore|wear)"
    " (?:a|an|the|your|some|any|me|us|it|them|whatever|whichever)"
    "|(?:call|text|email|ping|drop|ring|meet|help|check|use|book|sign|pay|try)"
    " (?:me|us|your|yourself|it(?! is| was))|make sure|remember to|don't (?:be|bring|send|wait)"
)
# Shortly after one of these words, a bare verb belongs to the same clause: "can Tom bring it".
BARE_VERB_GOVERNORS = (
    MODALS
    | COORDINATORS
    | SUBORDINATORS
    | QUESTION_WORDS
    | EMBEDDING_WORDS
    | parse_word_set("do does did let let's make help have that")
) - {"anything", "everything", "something", "sorry", "then"}
WORDS_BEFORE_BARE_VERB = parse_word_set(
    "you go come gonna wanna better rather both all never people maybe then even"
)
GOVERNOR_WINDOW_TOKEN_COUNT = 3
NOUNS_BEFORE_COPULA = parse_word_set("problem thing issue point news reason truth idea concern")
# "Get it signed" has no second clause.
CAUSATIVE_VERBS = parse_word_set("get got getting have had want need keep leave like consider")
MAX_SUBJECT_TOKEN_COUNT = 4
PHRASE_FINAL_PARTICLES = parse_word_set("in on by through")
STRANDED_PREPOSITIONS = PHRASE_FINAL_PARTICLES | parse_word_set("to with about from at")


def is_question_start(tokens: Sequence[str], index: int) -> bool:
    return bool(
        match_phrase(INVERTED_QUESTION, tokens, index) or match_phrase(OPEN_QUESTION, tokens, index)
    )


def is_statement_start(tokens: Sequence[str], index: int) -> bool:
    """Return True when a subject and its verb start at `index`."""
    word = get_word(tokens, index)
    next_word = get_word(tokens, index + 1)
    if is_contracted_subject(word) or word in {"i", "we", "he", "she", "they"}:
        return bool(next_word)
    if word in {"it", "that", "this", "there", "you", "everything", "either"} and (
        is_finite_verb(next_word)
    ):
        return not is_question_start(tokens, index + 1)
    if word == "it" and is_past_verb(next_word):
        return get_word(tokens, index - 1) not in CAUSATIVE_VERBS
    if word in {"the", "my", "our", "your"} or get_value_kind(word) is ValueKind.DAY:
        return has_verb_after_subject(tokens, index)
    return False


def has_verb_after_subject(tokens: Sequence[str], index: int) -> bool:
    for verb_index in range(index + 1, index + MAX_SUBJECT_TOKEN_COUNT + 1):
        word = get_word(tokens, verb_index)
        if is_finite_verb(word):
            is_bare_determiner = verb_index == index + 1 and get_word(tokens, index) in DETERMINERS
            is_new_clause = is_question_start(tokens, verb_index) or match_phrase(
                FORMULA, tokens, verb_index
            )
            return not is_bare_determiner and not is_new_clause
        if word in (CONNECTING_WORDS - {"at"}) | SUBJECT_PRONOUNS | {"that", "this", "there"}:
            return False
        if get_value_kind(word) is ValueKind.DAY or "'" in word:
            return False
    return False


def is_relative_clause(tokens: Sequence[str], index: int) -> bool:
    """Return True for the pronoun in "the file you sent", whose verb lacks an object."""
    has_head_noun = any(get_word(tokens, index - offset) in DETERMINERS for offset in (2, 3))
    verb = get_word(tokens, index + 1)
    following_word = get_word(tokens, index + 2)
    return (
        has_head_noun
        and get_value_kind(get_word(tokens, index - 1)) is None
        and (is_past_verb(verb) or verb in {"need", "want", "needs", "wants", "have", "use"})
        and following_word not in DETERMINERS | {"it", "them", "to", "no", "more"}
        and get_value_kind(following_word) is not ValueKind.NUMBER
    )


def is_imperative_start(clause: Sequence[str], tokens: Sequence[str], index: int) -> bool:
    recent_words = [normalize_word(token) for token in clause[-GOVERNOR_WINDOW_TOKEN_COUNT:]]
    return (
        bool(match_phrase(IMPERATIVE, tokens, index))
        and (has_predicate(clause) or bool(match_phrase(IMPERATIVE, clause, 0)))
        and BARE_VERB_GOVERNORS.isdisjoint(recent_words)
        and recent_words[-1] not in WORDS_BEFORE_BARE_VERB
        and not recent_words[-1].endswith("ly")
    )


def has_predicate(clause: Sequence[str]) -> bool:
    words = [normalize_word(token) for token in clause]
    return bool(match_phrase(FORMULA, clause, 0)) or any(
        is_finite_verb(word)
        or is_contracted_subject(word)
        or word in SUBJECT_PRONOUNS | OBJECT_PRONOUNS
        or is_past_verb(word)
        for word in words
    )


def can_end_clause(clause: Sequence[str]) -> bool:
    last_word = get_word(clause, len(clause) - 1)
    previous_word = get_word(clause, len(clause) - 2)
    if last_word in PHRASE_FINAL_PARTICLES:
        # "Count me in", "I'm in".
        return previous_word in OBJECT_PRONOUNS or is_contracted_subject(previous_word)
    if last_word in {"you", "it"} and previous_word in AUXILIARIES - {"do", "have", "did"}:
        return False
    if len(clause) == 2 and previous_word in AUXILIARIES:
        return False
    if last_word == "am" and get_value_kind(previous_word) is ValueKind.NUMBER:
        return True
    if last_word == "that":
        return previous_word in PREPOSITIONS | {"do", "appreciate", "love", "need"}
    if last_word in {"me", "you", "us"} and previous_word in {"tell", "told", "remind", "assure"}:
        return False
    return not (
        last_word in CONNECTING_WORDS | ADVERBS
        or is_contracted_subject(last_word)
        or previous_word in QUESTION_WORDS
    )


def is_sentence_start(clause: Sequence[str], tokens: Sequence[str], index: int) -> bool:
    """Return True when the token at `index` cannot continue `clause`, which precedes it."""
    last_word = get_word(clause, len(clause) - 1)
    word = get_word(tokens, index)
    if not can_end_clause(clause):
        # A modal ends a clause only after its subject: "I'll come if I can".
        is_elliptical = (
            last_word in MODALS and get_word(clause, len(clause) - 2) in SUBJECT_PRONOUNS
        )
        # A subject pronoun cannot be a preposition's object: "when you get in I can help".
        if last_word in STRANDED_PREPOSITIONS:
            return word.partition("'")[0] in {"i", "we", "he", "she", "they"}
        return is_elliptical and (word == "thanks" or is_contracted_subject(word))
    if is_imperative_start(clause, tokens, index):
        return True
    if match_phrase(FORMULA, tokens, index):
        return last_word not in {"you", "happy", "say", "big", "many", "be", "really", "no"}
    if match_phrase(INVERTED_QUESTION, tokens, index):
        is_main_verb = word in {"is", "was", "has", "does"} and not has_predicate(clause)
        return last_word not in NOUNS_BEFORE_COPULA and not is_main_verb
    is_embedded = last_word in EMBEDDING_WORDS and not is_closed_formula(clause)
    if match_phrase(OPEN_QUESTION, tokens, index):
        is_suggestion = get_word(tokens, index + 1) == "about"
        return is_suggestion or last_word not in EMBEDDING_WORDS | {"me", "us", "out", "decide"}
    if is_embedded or not is_statement_start(tokens, index) or is_relative_clause(tokens, index):
        return False
    return has_predicate(clause) or (is_contracted_subject(word) and len(clause) > 1)


def is_closed_formula(clause: Sequence[str]) -> bool:
    """Return True when the clause's last word embeds nothing: "what you think", "see you then"."""
    words = [normalize_word(token) for token in clause[-3:]]
    return words in (["what", "you", "think"], ["see", "you", "then"], ["good", "to", "know"]) or (
        words[-2:] in (["for", "everything"], ["until", "then"], ["by", "then"])
    )
