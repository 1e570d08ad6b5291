import pytest

from accounts.models import Business, OutboxMail
from accounts.tests.factories import BusinessFactory, MemberFactory
from accounts.tests.helpers import create_token_client, get_error, verify_code

EMAIL = "owner@dealer.example"


@pytest.fixture
def application(request_code):
    return {
        "email": EMAIL,
        "code": request_code(EMAIL),
        "name": "Ubi Motors",
        "registrationNo": "202612345K",
        "sectors": ["usedCars"],
    }


@pytest.fixture
def submit_application(anonymous_client, application):
    return lambda **fields: anonymous_client.post("/applications", {**application, **fields})


def test_application_creates_a_pending_business(clock, submit_application):
    response = submit_application()

    assert response.status_code == 201
    assert response.json()["business"] == {
        "id": str(Business.objects.get().id),
        "name": "Ubi Motors",
        "registrationNo": "202612345K",
        "sectors": ["usedCars"],
        "status": "pending",
        "marginPct": None,
        "currency": "SGD",
        "appliedAt": "2026-03-02T04:00:00Z",
        "activatedAt": None,
        "supportEmail": "support@lotbook.example",
    }


def test_applicant_becomes_a_joined_owner(clock, submit_application):
    member = submit_application().json()["member"]

    assert (member["email"], member["role"]) == (EMAIL, "owner")
    assert member["joinedAt"] == "2026-03-02T04:00:00Z"


def test_applicant_is_signed_in(submit_application):
    token_key = submit_application().json()["token"]

    assert create_token_client(token_key).get("/business").status_code == 200


def test_applicant_cannot_set_status_or_margin(submit_application):
    business = submit_application(status="active", marginPct=0).json()["business"]

    assert (business["status"], business["marginPct"]) == ("pending", None)


def test_support_is_told_of_the_application(submit_application):
    submit_application(name="Tan & Sons {Motors}")

    mail = OutboxMail.objects.get()
    assert mail.recipient == "support@lotbook.example"
    assert mail.subject == "New Lotbook application: Tan & Sons {Motors}"
    assert "Registration number: 202612345K\nSectors: Used cars\n" in mail.body


def test_code_stays_valid_after_account_not_found(application, submit_application):
    verify_code(EMAIL, application["code"])

    assert submit_application().status_code == 201


def test_code_stays_valid_after_a_validation_error(submit_application):
    submit_application(name="")

    assert submit_application().status_code == 201


def test_application_consumes_the_code(application, submit_application):
    submit_application()

    assert get_error(verify_code(EMAIL, application["code"])) == (401, "invalid_code")


def test_wrong_code_creates_no_business(submit_application):
    response = submit_application(code="wrong")

    assert get_error(response) == (401, "invalid_code")
    assert not Business.objects.exists()


def test_wrong_codes_count_towards_the_sign_in_limit(application, submit_application):
    for _ in range(5):
        submit_application(code="wrong")

    assert get_error(verify_code(EMAIL, application["code"])) == (429, "too_many_attempts")


def test_existing_member_cannot_apply(submit_application):
    member = MemberFactory(email=EMAIL)

    response = submit_application()

    assert get_error(response) == (409, "account_exists")
    assert list(Business.objects.all()) == [member.business]


def test_application_may_repeat_a_registration_number(submit_application):
    BusinessFactory(registration_no="202612345K")

    assert submit_application().status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  Ubi \r\n Motors ", "Ubi Motors"),
        ("name", "狮城车行（私人）", "狮城车行（私人）"),
        ("registrationNo", " 202612345k ", "202612345K"),
        ("registrationNo", "２０２６１２３４５ｋ", "202612345K"),
        ("sectors", ["bags", "watches", "bags"], ["bags", "watches"]),
    ],
)
def test_field_is_normalized(submit_application, field, value, expected):
    response = submit_application(**{field: value})

    assert response.json()["business"][field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_errors"),
    [
        ("name", "  ", ["blank"]),
        ("name", "a" * 201, ["max_length"]),
        ("name", "Ubi\0Motors", ["null_characters_not_allowed"]),
        ("registrationNo", "", ["blank"]),
        ("registrationNo", "1" * 65, ["max_length"]),
        ("registrationNo", "ß" * 33, ["max_length"]),
        ("sectors", [], ["min_length"]),
        ("sectors", ["boats"] * 10, ["max_length"]),
        ("sectors", "bags", ["not_a_list"]),
        ("sectors", ["bags", "boats"], {"1": ["invalid_choice"]}),
    ],
)
def test_invalid_field_is_named(submit_application, field, value, expected_errors):
    response = submit_application(**{field: value})

    assert get_error(response) == (400, "validation_error")
    assert response.json()["errors"] == {field: expected_errors}
