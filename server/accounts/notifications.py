"""The wording of the mail that accounts sends."""

from datetime import timedelta

from django.conf import settings
from django.core.mail import EmailMessage

from accounts.formatting import format_margin, format_sectors
from accounts.mail import queue_mail
from accounts.models import Business, BusinessStatus, Member
from accounts.selectors import list_owner_emails

DECISION_MAILS: dict[str, tuple[str, str]] = {
    BusinessStatus.ACTIVE: (
        "Your Lotbook account is active",
        "{name} is approved to sell on the marketplace, with a margin of {margin}.\n\n"
        "Open Lotbook and photograph an item to list it.",
    ),
    BusinessStatus.REJECTED: (
        "Your Lotbook application was not approved",
        "The marketplace has reviewed {name} and could not approve it.",
    ),
    BusinessStatus.SUSPENDED: (
        "Your Lotbook account is suspended",
        "The marketplace has suspended {name}. Your items are off the shelf, so shoppers cannot "
        "buy them. Your stock book is kept.",
    ),
    BusinessStatus.PENDING: (
        "Your Lotbook account is being reviewed",
        "The marketplace is reviewing {name} again, which usually takes 1–3 working days. "
        "Your items stay off the shelf until then.",
    ),
}
REACTIVATION_MAIL = (
    "Your Lotbook account is active again",
    "{name} can sell on the marketplace again, with a margin of {margin}.\n\n"
    "Your items are still off the shelf. Open Lotbook and relist the ones you still have.",
)


def build_sign_in_mail(email: str, code: str, lifetime: timedelta) -> EmailMessage:
    return EmailMessage(
        subject=f"{code} is your Lotbook code",
        body=(
            f"Enter {code} in Lotbook to sign in. It works once, within "
            f"{lifetime // timedelta(minutes=1)} minutes.\n\n"
            "Never share this code. If you did not ask for it, you can ignore this e-mail.\n"
        ),
        to=[email],
    )


def queue_application_mail(owner: Member) -> None:
    business = owner.business
    queue_mail(
        recipients=[settings.SUPPORT_EMAIL],
        subject=f"New Lotbook application: {business.name}",
        body=(
            "A new application is waiting in the back office.\n\n"
            f"Business: {business.name}\n"
            f"Registration number: {business.registration_no}\n"
            f"Sectors: {format_sectors(business.sectors)}\n"
            f"Applicant: {owner.email}\n"
            f"Business ID: {business.id}\n"
        ),
    )


def queue_decision_mail(business: Business, *, is_reactivation: bool) -> None:
    subject, template = REACTIVATION_MAIL if is_reactivation else DECISION_MAILS[business.status]
    text = template.format(name=business.name, margin=format_margin(business.margin_pct))
    queue_mail(
        recipients=list_owner_emails(business.id),
        subject=subject,
        body=f"{text}\n\nQuestions? Write to {settings.SUPPORT_EMAIL}.\n",
    )


def queue_invitation_mail(member: Member) -> None:
    queue_mail(
        recipients=[member.email],
        subject=f"Join {member.business.name} on Lotbook",
        body=(
            f"{member.business.name} has added you to its team on Lotbook, its stock book.\n\n"
            f"Open the Lotbook app and sign in with {member.email}. You can then join the team, "
            "or decline if you do not work there.\n"
        ),
    )
