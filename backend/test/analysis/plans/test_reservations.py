import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.factories.plans import build_analysis_input, build_flight_reservation, build_markup
from topcard.analysis.plans import PlanKind, extract_plans

RETURN_LEG = build_flight_reservation(
    number="483",
    origin="LIS",
    destination="BOS",
    departure="2027-01-28T11:20:00",
    arrival="2027-01-28T14:10:00",
)


def extract_from_html(html):
    return extract_plans(build_analysis_input(html=html))


def build_reservation(type_name, **properties):
    return {"@context": "https://schema.org", "@type": type_name, **properties}


def test_flight_has_each_end_in_the_zone_of_its_airport():
    [plan] = extract_from_html(build_markup(RETURN_LEG))

    assert (plan.kind, plan.title) == (PlanKind.FLIGHT, "NW 483 Lisbon → Boston")
    assert f"{plan.start:%H:%M} {plan.start.tzinfo}" == "11:20 Europe/Lisbon"
    assert f"{plan.end:%H:%M} {plan.end.tzinfo}" == "14:10 America/New_York"


def test_each_leg_is_one_plan_for_any_number_of_passengers():
    outbound_leg = build_flight_reservation()

    plans = extract_from_html(build_markup(outbound_leg, outbound_leg, RETURN_LEG, RETURN_LEG))

    assert [plan.leg for plan in plans] == ["BOS-LIS", "LIS-BOS"]


def test_legs_on_the_same_route_are_distinct():
    later_flight = build_flight_reservation(departure="2027-02-05T18:05:00-05:00")

    plans = extract_from_html(build_markup(build_flight_reservation(), later_flight))

    assert [plan.start.month for plan in plans] == [1, 2]


def test_cancelled_status_marks_the_plan():
    [plan] = extract_from_html(build_markup(build_flight_reservation(status="Cancelled")))

    assert plan.is_cancelled


def test_past_reservation_is_not_a_plan():
    flight = build_flight_reservation(departure="2027-01-02T18:05", arrival="2027-01-03T05:40")

    assert extract_from_html(build_markup(flight)) == ()


@pytest.mark.parametrize(
    ("reservation", "expected_title"),
    [
        (
            build_reservation(
                "FoodEstablishmentReservation",
                reservationFor={"name": "Osteria Verde"},
                startTime="2027-01-16T19:00:00-05:00",
            ),
            "Dinner at Osteria Verde",
        ),
        (
            build_reservation(
                "LodgingReservation", reservationFor="Casa Azul", checkinTime="2027-01-16T19:00"
            ),
            "Stay at Casa Azul",
        ),
        (
            build_reservation(
                "TrainReservation",
                reservationFor={
                    "departureStation": {"name": "Boston"},
                    "arrivalStation": {"name": "Albany"},
                    "departureTime": "2027-01-17T00:00:00Z",
                },
            ),
            "Train Boston → Albany",
        ),
        (
            build_reservation(
                "EventReservation",
                reservationFor={"name": "Winter Jazz", "startDate": "Jan 16, 2027 7:00 PM"},
            ),
            "Winter Jazz",
        ),
        (
            build_reservation(
                "RentalCarReservation", provider={"name": "Roadly"}, pickupTime="2027-01-16T19:00"
            ),
            "Rental car from Roadly",
        ),
    ],
)
def test_reservation_type_gives_its_title_and_start(reservation, expected_title):
    [plan] = extract_from_html(build_markup(reservation))

    assert plan.title == expected_title
    assert plan.start.timestamp() == 1_800_144_000


def test_stay_without_times_covers_both_days_and_is_not_certain():
    stay = build_reservation(
        "LodgingReservation", checkinDate="2027-01-23", checkoutDate="2027-01-26"
    )

    [plan] = extract_from_html(build_markup(stay))

    assert (plan.is_all_day, plan.start.day, plan.end.day, plan.is_certain) == (True, 23, 27, False)


def test_microdata_is_read_like_json_ld():
    html = """
    <div itemscope itemtype="http://schema.org/EventReservation">
      <meta itemprop="reservationNumber" content="T-100">
      <div itemprop="reservationFor" itemscope itemtype="http://schema.org/Event">
        <p><b itemprop="name">Winter Jazz</b></p>
        <time itemprop="startDate" datetime="2027-01-16T19:00:00-05:00">Saturday</time>
        <span itemprop="location" itemscope><span itemprop="name">Pier Hall</span></span>
      </div>
    </div>"""

    [plan] = extract_from_html(html)

    assert (plan.title, plan.location, plan.reference) == ("Winter Jazz", "Pier Hall", "T-100")


def test_json_with_a_missing_and_a_trailing_comma_is_read():
    items = json.dumps(build_flight_reservation()) + json.dumps(RETURN_LEG)

    assert len(extract_from_html(f'<script type="application/ld+json">[{items},]</script>')) == 2


def test_deeply_nested_json_is_ignored():
    html = f'<script type="application/ld+json">{"[" * 50_000}"schema.org Reservation"</script>'

    assert extract_from_html(html) == ()


JSON_VALUES = st.recursive(
    st.none() | st.integers() | st.text(max_size=8) | st.datetimes().map(str),
    lambda values: (
        st.lists(values, max_size=2)
        | st.dictionaries(st.sampled_from(["name", "iataCode", "address"]), values, max_size=2)
    ),
    max_leaves=4,
)


@settings(derandomize=True, deadline=None, max_examples=150)
@given(name=st.sampled_from(sorted(RETURN_LEG["reservationFor"])), value=JSON_VALUES)
def test_any_property_value_gives_a_valid_plan_or_none(name, value):
    flight = RETURN_LEG | {"reservationFor": RETURN_LEG["reservationFor"] | {name: value}}

    plans = extract_from_html(build_markup(flight))

    assert all(plan.end is None or plan.end > plan.start for plan in plans)
