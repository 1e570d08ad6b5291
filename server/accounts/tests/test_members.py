from datetime import timedelta

import pytest
from rest_framework.exceptions import AuthenticationFailed

from accounts.errors import BusinessInactiveError, LastOwnerError
from accounts.live import get_token_group_name
from accounts.models import Business, Member, MemberRole, OutboxMail
from accounts.services.members import change_member_role, invite_colleague
from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import create_member_client, get_error
from accounts.tokens import issue_token

EMAIL = "new@dealer.example"


@pytest.fixture
def invitee(member):
    return MemberFactory(business=member.business, role=MemberRole.STAFF, joined_at=None)


class TestList:
    def test_lists_only_the_own_team_oldest_first(self, member, staff_member, staff_client):
        MemberFactory()

        response = staff_client.get("/members")

        assert [row["email"] for row in response.json()] == [member.email, staff_member.email]


class TestAdd:
    def test_owner_adds_staff(self, business, member_client, clock):
        response = member_client.post("/members", {"email": " New@Dealer.example "})

        assert response.status_code == 201
        assert response.json() == {
            "id": str(Member.objects.get(email=EMAIL).id),
            "businessId": str(business.id),
            "email": EMAIL,
            "role": "staff",
            "createdAt": "2026-03-02T04:00:00Z",
            "joinedAt": None,
        }

    def test_new_member_is_mailed_an_invitation(self, business, member_client):
        member_client.post("/members", {"email": EMAIL})

        mail = OutboxMail.objects.get()
        assert (mail.recipient, mail.subject) == (EMAIL, f"Join {business.name} on Lotbook")

    def test_staff_cannot_add(self, staff_client):
        response = staff_client.post("/members", {"email": EMAIL})

        assert get_error(response) == (403, "owner_required")

    def test_address_of_another_business_is_refused(self, member_client):
        MemberFactory(email=EMAIL)

        response = member_client.post("/members", {"email": EMAIL.upper()})

        assert get_error(response) == (409, "account_exists")

    def test_owner_removed_after_authenticating_cannot_add(self, member):
        Member.objects.filter(id=member.id).delete()

        with pytest.raises(AuthenticationFailed):
            invite_colleague(member, EMAIL)

    def test_owner_suspended_after_authenticating_cannot_add(self, member):
        Business.objects.update(status="suspended")

        with pytest.raises(BusinessInactiveError):
            invite_colleague(member, EMAIL)


class TestJoin:
    def test_invitee_joins(self, invitee, clock):
        response = create_member_client(invitee).post(f"/members/{invitee.id}/join")

        assert response.json()["joinedAt"] == "2026-03-02T04:00:00Z"

    def test_repeated_join_keeps_the_first_time(self, invitee, clock):
        client = create_member_client(invitee)
        client.post(f"/members/{invitee.id}/join")
        clock.shift(timedelta(hours=1))

        response = client.post(f"/members/{invitee.id}/join")

        assert response.json()["joinedAt"] == "2026-03-02T04:00:00Z"

    def test_owner_cannot_join_for_an_invitee(self, invitee, member_client):
        assert get_error(member_client.post(f"/members/{invitee.id}/join")) == (404, "not_found")

    def test_declining_frees_the_address(self, invitee):
        response = create_member_client(invitee).delete(f"/members/{invitee.id}")

        assert response.status_code == 204
        assert not Member.objects.filter(email=invitee.email).exists()


class TestRemove:
    def test_removal_revokes_the_token(self, member_client, staff_member, staff_client):
        response = member_client.delete(f"/members/{staff_member.id}")

        assert response.status_code == 204
        assert staff_client.get("/business").status_code == 401

    def test_removal_closes_every_live_connection(
        self, member_client, staff_member, published_messages, django_capture_on_commit_callbacks
    ):
        issue_token(staff_member)
        issue_token(staff_member)
        expected = {
            (get_token_group_name(token.id), "token.revoked") for token in staff_member.tokens.all()
        }

        with django_capture_on_commit_callbacks(execute=True):
            member_client.delete(f"/members/{staff_member.id}")

        assert set(published_messages) == expected

    def test_staff_cannot_remove_others(self, invitee, staff_client):
        assert get_error(staff_client.delete(f"/members/{invitee.id}")) == (403, "owner_required")

    def test_last_owner_cannot_leave(self, member, member_client, staff_member):
        assert get_error(member_client.delete(f"/members/{member.id}")) == (409, "last_owner")

    def test_one_of_two_owners_can_leave(self, member, member_client):
        MemberFactory(business=member.business)

        assert member_client.delete(f"/members/{member.id}").status_code == 204

    def test_member_of_another_business_is_not_found(self, member_client):
        other_member = MemberFactory(role=MemberRole.STAFF)

        assert get_error(member_client.delete(f"/members/{other_member.id}")) == (404, "not_found")


class TestChangeRole:
    def test_staff_can_be_promoted(self, staff_member):
        change_member_role(staff_member.business_id, staff_member.id, MemberRole.OWNER)

        staff_member.refresh_from_db()
        assert staff_member.is_owner

    def test_last_owner_cannot_be_demoted(self, member):
        with pytest.raises(LastOwnerError):
            change_member_role(member.business_id, member.id, MemberRole.STAFF)
