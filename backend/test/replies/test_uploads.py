from datetime import timedelta

from test.factories.mail import build_attachment
from topcard.replies.uploads import MAX_ATTACHMENT_BYTES, delete_abandoned_uploads


def post_upload(user, content=b"%PDF-1.4 report", name="report.pdf"):
    files = {"file": ("ignored", content, "application/pdf")}
    return user.request("POST", "/uploads", files=files, data={"name": name})


def upload_file(user, **options):
    return post_upload(user, **options).raise_for_status().json()["id"]


def test_upload_is_attached(user, send, read_sent):
    send(upload_ids=[upload_file(user, name="Résumé 2027.pdf")])

    assert read_sent().attachments == (build_attachment("Résumé 2027.pdf"),)


def test_upload_is_deleted_after_the_send(user, send, tmp_path):
    send(upload_ids=[upload_file(user)])

    assert list(tmp_path.iterdir()) == []


def test_repeated_send_succeeds_without_its_upload(user, send, action_id):
    upload_ids = [upload_file(user)]
    send(id=action_id, upload_ids=upload_ids)

    assert send(id=action_id, upload_ids=upload_ids).status_code == 204


def test_abandoned_upload_is_deleted(server, user, clock, tmp_path):
    upload_file(user)
    clock.advance_time(timedelta(hours=1))

    server.run_jobs()

    assert list(tmp_path.iterdir()) == []


def test_upload_of_a_deleted_user_is_deleted(context, user, tmp_path):
    upload_file(user)
    user.request("DELETE", "/me").raise_for_status()

    delete_abandoned_uploads(context)

    assert list(tmp_path.iterdir()) == []


def test_file_over_the_limit_is_refused(user):
    response = post_upload(user, bytes(MAX_ATTACHMENT_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "attachments_too_large")


def test_files_over_the_limit_together_are_refused(user, mailbox, send):
    half = bytes(MAX_ATTACHMENT_BYTES // 2 + 1)

    response = send(upload_ids=[upload_file(user, content=half) for _ in range(2)])

    assert (response.json()["code"], mailbox.sent_messages) == ("attachments_too_large", [])


def test_another_users_upload_is_neither_attached_nor_deleted(other_user, send, tmp_path):
    response = send(upload_ids=[upload_file(other_user)])

    assert (response.status_code, len(list(tmp_path.iterdir()))) == (404, 1)


def test_forwarded_files_count_towards_the_limit(user, mailbox, send):
    message = user.receive_email(attachments=[build_attachment("first.pdf")])
    upload_id = upload_file(user, content=bytes(MAX_ATTACHMENT_BYTES))

    response = send(message, "forward", upload_ids=[upload_id])

    assert (response.json()["code"], mailbox.sent_messages) == ("attachments_too_large", [])
