from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import errors
from accounts.authentication import get_request_member, get_request_token
from accounts.selectors import list_members, serialize_business, serialize_member
from accounts.serializers import (
    ApplicationSerializer,
    BusinessSerializer,
    EmailSerializer,
    MemberSerializer,
    SessionSerializer,
    VerificationSerializer,
)
from accounts.services.applications import submit_application
from accounts.services.members import accept_invitation, invite_colleague, remove_colleague
from accounts.services.sign_in import Session, send_sign_in_code, sign_in_member, sign_out_device
from accounts.throttling import SignInThrottle
from config.api.errors import document_errors
from config.api.validation import validate_data


def serialize_session(session: Session) -> dict[str, Any]:
    return {
        "token": session.token_key,
        "member": serialize_member(session.member),
        "business": serialize_business(session.member.business),
    }


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [SignInThrottle]


class CodeView(AnonymousView):
    @extend_schema(operation_id="requestCode", request=EmailSerializer, responses={204: None})
    @document_errors(errors.MailUnavailableError)
    def post(self, request: Request) -> Response:
        """Mail a sign-in code, whether or not the address has an account."""
        send_sign_in_code(**validate_data(EmailSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerificationView(AnonymousView):
    @extend_schema(
        operation_id="verifyCode", request=VerificationSerializer, responses=SessionSerializer
    )
    @document_errors(errors.InvalidCodeError, errors.AccountNotFoundError)
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a token."""
        session = sign_in_member(**validate_data(VerificationSerializer, request.data))
        return Response(serialize_session(session))


class ApplicationView(AnonymousView):
    @extend_schema(
        operation_id="submitApplication",
        request=ApplicationSerializer,
        responses={201: SessionSerializer},
    )
    @document_errors(errors.InvalidCodeError, errors.AccountExistsError)
    def post(self, request: Request) -> Response:
        """Create a pending business and its owner, and sign the owner in."""
        session = submit_application(**validate_data(ApplicationSerializer, request.data))
        return Response(serialize_session(session), status=status.HTTP_201_CREATED)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's token only."""
        sign_out_device(get_request_token(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class BusinessView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getBusiness", responses=BusinessSerializer)
    def get(self, request: Request) -> Response:
        """Return the caller's business, whatever its status."""
        return Response(serialize_business(get_request_member(request).business))


class MemberListView(APIView):
    @extend_schema(operation_id="listMembers", responses=MemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the team, oldest member first."""
        members = list_members(get_request_member(request).business_id)
        return Response([serialize_member(member) for member in members])

    @extend_schema(
        operation_id="addMember", request=EmailSerializer, responses={201: MemberSerializer}
    )
    @document_errors(errors.OwnerRequiredError, errors.AccountExistsError)
    def post(self, request: Request) -> Response:
        """Add a staff member, and mail the invitation."""
        fields = validate_data(EmailSerializer, request.data)
        member = invite_colleague(get_request_member(request), fields["email"])
        return Response(serialize_member(member), status=status.HTTP_201_CREATED)


class MemberView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    @document_errors(errors.OwnerRequiredError, errors.LastOwnerError)
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Remove a member and revoke their tokens. With the caller's own id: leave or decline."""
        remove_colleague(get_request_member(request), member_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MemberJoinView(APIView):
    @extend_schema(operation_id="joinTeam", request=None, responses=MemberSerializer)
    def post(self, request: Request, member_id: UUID) -> Response:
        """Accept the caller's own invitation. Repeating the call changes nothing."""
        member = accept_invitation(get_request_member(request), member_id)
        return Response(serialize_member(member))
