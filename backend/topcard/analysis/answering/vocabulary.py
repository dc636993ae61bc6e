"""The word lists with which a question is reduced to its key terms."""

import re

from topcard.analysis.answering.words import stem_word


def _parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


STOP_WORDS = _parse_words(
    """a about after again ago all also am an and any anybody anyone anything are aren as at be
    because been before being between both but by can could d did didn do does doesn doing don
    during each else ever few for from had has have having he her here hers him his how i if in
    into is isn it its just ll long m many me mine more most much my no nor not now of off often on
    once one only or other our ours out over own please re s same shall she should so some somebody
    someone something still such t than that the their theirs them then there these they this those
    through to too under until up us ve very was wasn we were what whats when where whether which
    while who whom whose why will with would yet you your yours"""
)

DETERMINERS = _parse_words("my our the your")
VAGUE_ADJECTIVES = _parse_words("last latest new next return total upcoming")

OPTIONAL_STEMS = frozenset(
    stem_word(word)
    for word in _parse_words(
        """according address amount arrive ask back begin book booked bought bring buy call came
        charge code come cost date day deadline depart due email end expect find finish found gave
        get give go going gone got happen held hold home kind know land last latest leave left look
        made mail make many mention message name need new next number offer owe paid pay people
        percent percentage person phone place plan price put receive recommend remind return said
        say schedule see send sent show spend spent start suggest supposed take talk tell think
        thought time told took total type upcoming use want work worth write wrote year"""
    )
)

_SYNONYM_GROUPS = (
    "flight fly flying plane",
    "hotel stay lodging accommodation",
    "restaurant table",
    "booking reservation confirmation reference",
    "appointment appt",
    "meeting meet",
    "dentist dental",
    "doctor dr",
    "mom mum mother",
    "dad father",
    "package parcel shipment",
    "bill invoice",
    "due deadline",
    "discount promo coupon voucher sale",
    "photo picture",
    "wifi wireless network",
    "password passcode",
    "apartment apt flat",
    "car vehicle",
    "cost price total fee pay paid charge",
    "buy bought purchase order",
    "sell sold",
    "speak spoke",
    "win won",
    "choose chose chosen",
    "leave left depart",
    "send sent",
    "write wrote written",
)
SYNONYMS_BY_STEM = {
    stem_word(word): tuple(group.split()) for group in _SYNONYM_GROUPS for word in group.split()
}

UNSPACED_QUESTION_PATTERN = re.compile(
    r"什么时候|什麼時候|什么|什麼|几点|幾點|多少钱|多少|哪里|哪裡|哪儿|谁|誰|吗|嗎|いつ|どこ|いくら|何時|ですか|ますか"
)
UNSPACED_STOP_PATTERN = re.compile(
    rf"{UNSPACED_QUESTION_PATTERN.pattern}|[我的是在了呢私\u3041-\u309f]"
)
"""Hiragana is included because it mostly spells particles and inflections."""
