"""The text of the account emails. None quotes user input, so none can carry spam."""

from curlprint.mail.mailer import MailMessage


def build_reset_code_message(recipient: str, code: str, lifetime_minutes: int) -> MailMessage:
    return MailMessage(
        recipient=recipient,
        subject="Your Curlprint reset code",
        body=(
            "Enter this code in Curlprint to choose a new password:\n\n"
            f"{code}\n\n"
            f"It works once, for the next {lifetime_minutes} minutes.\n\n"
            "If you didn't ask for it, you can ignore this email. Your password stays the same.\n"
        ),
    )


def build_account_deleted_message(recipient: str, *, are_reviews_deleted: bool) -> MailMessage:
    reviews_sentence = (
        "Your reviews are deleted too."
        if are_reviews_deleted
        else 'Any reviews you wrote now show "Former member", without your photos or hair type.'
    )
    return MailMessage(
        recipient=recipient,
        subject="Your Curlprint account is deleted",
        body=(
            "We've deleted your account, with your hair profile, favorites, routines and progress. "
            "Your photos will be erased from our storage within 30 days.\n\n"
            f"{reviews_sentence}\n\n"
            "Thank you for being part of Curlprint. You're welcome back any time.\n"
        ),
    )
