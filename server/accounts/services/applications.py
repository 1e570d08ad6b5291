from django.utils import timezone

from accounts.models import Business, MemberRole
from accounts.notifications import queue_application_mail
from accounts.services.members import create_member
from accounts.services.sign_in import Session, redeem_code
from accounts.tokens import issue_token


def submit_application(
    *, email: str, code: str, name: str, registration_no: str, sectors: list[str]
) -> Session:
    """Create a pending business with `email` as its owner, and sign that owner in."""
    with redeem_code(email, code):
        business = Business.objects.create(
            name=name, registration_no=registration_no, sectors=list(dict.fromkeys(sectors))
        )
        owner = create_member(business, email, MemberRole.OWNER, joined_at=timezone.now())
        queue_application_mail(owner)
        return Session(issue_token(owner), owner)
