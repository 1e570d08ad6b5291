from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import get_error, verify_code

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def send_wrong_codes(email, count):
    return [verify_code(email, "wrong").status_code for _ in range(count)]


def request_codes(email, count):
    return [APIClient().post("/auth/code", {"email": email}).status_code for _ in range(count)]


def send_empty_request(path="/auth/code", **environ):
    return APIClient().post(path, {}, **environ)


class TestWrongCodes:
    def test_sixth_attempt_is_refused(self, member):
        assert send_wrong_codes(member.email, 6) == [401] * 5 + [429]

    def test_right_code_works_after_four_wrong_ones(self, member, request_code):
        send_wrong_codes(member.email, 4)

        assert verify_code(member.email, request_code(member.email)).status_code == 200

    def test_new_right_code_is_refused_after_five_wrong_ones(self, member, request_code):
        send_wrong_codes(member.email, 5)

        response = verify_code(member.email, request_code(member.email))

        assert get_error(response) == (429, "too_many_attempts")

    def test_refused_attempts_do_not_extend_retry_after(self, member, clock):
        send_wrong_codes(member.email, 5)
        clock.shift(timedelta(minutes=10))
        send_wrong_codes(member.email, 5)

        assert verify_code(member.email, "wrong")["Retry-After"] == "300"

    def test_limit_ends_after_fifteen_minutes(self, member, request_code, clock):
        send_wrong_codes(member.email, 5)
        clock.shift(timedelta(minutes=15))

        assert verify_code(member.email, request_code(member.email)).status_code == 200

    def test_twenty_in_a_day_are_refused_until_the_first_is_a_day_old(self, member, clock):
        for _ in range(4):
            send_wrong_codes(member.email, 5)
            clock.shift(timedelta(hours=1))

        response = verify_code(member.email, "wrong")

        assert response["Retry-After"] == str(20 * 60 * 60)

    def test_count_ignores_the_case_of_the_address(self, member):
        send_wrong_codes(member.email.upper(), 5)

        assert send_wrong_codes(member.email, 1) == [429]

    def test_limit_does_not_affect_a_colleague(self, member, request_code):
        colleague = MemberFactory(business=member.business)
        send_wrong_codes(member.email, 5)

        assert verify_code(colleague.email, request_code(colleague.email)).status_code == 200


class TestMailedCodes:
    def test_sixth_code_is_not_mailed(self, member, mailoutbox):
        assert request_codes(member.email, 6) == [204] * 5 + [429]
        assert len(mailoutbox) == 5

    def test_limit_ends_after_fifteen_minutes(self, member, clock):
        request_codes(member.email, 5)
        clock.shift(timedelta(minutes=15))

        assert request_codes(member.email, 1) == [204]

    def test_failed_mail_is_not_counted(self, member, smtp_outage):
        with smtp_outage:
            request_codes(member.email, 5)

        assert request_codes(member.email, 1) == [204]


class TestRequestsPerIpAddress:
    @pytest.mark.parametrize("path", ["/auth/code", "/auth/verify", "/applications"])
    def test_sign_in_routes_share_sixty_requests_a_minute(self, path):
        statuses = {send_empty_request().status_code for _ in range(60)}

        response = send_empty_request(path)

        assert statuses == {400}
        assert get_error(response) == (429, "too_many_attempts")
        assert response["Retry-After"] == "60"

    def test_each_address_has_its_own_count(self, settings):
        settings.SIGN_IN_REQUESTS_PER_MINUTE = 1
        send_empty_request(REMOTE_ADDR="192.0.2.1")

        assert send_empty_request(REMOTE_ADDR="192.0.2.2").status_code == 400

    @pytest.mark.parametrize(
        ("proxy_count", "first_header", "second_header", "expected_status"),
        [
            (0, "192.0.2.1", "192.0.2.2", 429),
            (1, "192.0.2.1", "192.0.2.2", 400),
            (1, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", 429),
            (2, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", 400),
        ],
    )
    def test_forwarded_for_is_trusted_only_for_the_proxy_count(
        self, settings, proxy_count, first_header, second_header, expected_status
    ):
        settings.SIGN_IN_REQUESTS_PER_MINUTE = 1
        settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
        send_empty_request(HTTP_X_FORWARDED_FOR=first_header)

        response = send_empty_request(HTTP_X_FORWARDED_FOR=second_header)

        assert response.status_code == expected_status
