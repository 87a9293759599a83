import io
from zipfile import ZipFile

import httpx

from service_tests.support.polling import wait_until
from tests.factories.accounts import build_deletion_body, extract_reset_code
from tests.factories.media import build_upload


def test_emailed_code_resets_the_password(member, maildir):
    member.client.post("/auth/password-reset", json={"email": member.email})
    message = wait_until(lambda: maildir.find_message(member.email))

    code = extract_reset_code(message.get_body().get_content())
    body = {"email": member.email, "code": code, "newPassword": "a different password"}

    assert member.client.post("/auth/password-reset/confirm", json=body).status_code == 200


def test_export_has_the_photo_from_the_bucket(member):
    photo = member.client.post("/media", **build_upload()).json()

    archive = ZipFile(io.BytesIO(member.client.get("/me/export").content))

    assert archive.read(f"photos/progress/{photo['id']}.jpg") == httpx.get(photo["url"]).content


def test_worker_empties_the_storage_prefix_of_a_deleted_member(member, bucket):
    member.client.post("/media", **build_upload(purpose="progress"))
    member.client.post("/media", **build_upload(purpose="review"))
    member_objects = bucket.objects.filter(Prefix=f"members/{member.id}/")
    assert len(list(member_objects)) == 2

    member.client.request("DELETE", "/me", json=build_deletion_body())

    assert wait_until(lambda: list(member_objects) == [])


def test_worker_mails_the_deletion_confirmation(member, maildir):
    member.client.request("DELETE", "/me", json=build_deletion_body())

    message = wait_until(lambda: maildir.find_message(member.email))
    assert message["Subject"] == "Your Curlprint account is deleted"
