import re


def build_deletion_body(*, delete_reviews=False):
    return {"confirmation": "DELETE", "deleteReviews": delete_reviews}


async def delete_account(client, *, delete_reviews=False):
    body = build_deletion_body(delete_reviews=delete_reviews)
    (await client.request("DELETE", "/me", json=body)).raise_for_status()


def extract_reset_code(mail_body):
    return re.search(r"\d{6}", mail_body).group()
