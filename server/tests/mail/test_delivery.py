import asyncio
from datetime import timedelta

from curlprint.mail.delivery import queue_mail
from curlprint.mail.mailer import MailMessage
from curlprint.tasks.queue import TaskName


async def queue_message(session, recipient="member@example.com", lifetime=timedelta(hours=1)):
    message = MailMessage(recipient, "Subject", "Body")
    queue_mail(session, message, lifetime)
    await session.commit()
    return message


async def test_concurrent_runs_send_a_message_once(session, task_runner, mailer):
    message = await queue_message(session)

    await asyncio.gather(*(task_runner.run_task(TaskName.SEND_QUEUED_MAIL) for _ in range(3)))

    assert mailer.messages == [message]


async def test_failed_message_is_sent_by_the_next_run(session, task_runner, mailer):
    message = await queue_message(session)
    mailer.refused_recipients.add(message.recipient)
    await task_runner.run_task(TaskName.SEND_QUEUED_MAIL)
    mailer.refused_recipients.clear()

    await task_runner.run_task(TaskName.SEND_QUEUED_MAIL)

    assert mailer.messages == [message]


async def test_refused_message_does_not_block_the_next_one(session, task_runner, mailer):
    await queue_message(session, "refused@example.com")
    next_message = await queue_message(session, "accepted@example.com")
    mailer.refused_recipients.add("refused@example.com")

    await task_runner.run_task(TaskName.SEND_QUEUED_MAIL)

    assert mailer.messages == [next_message]


async def test_expired_message_is_not_sent(session, task_runner, mailer):
    await queue_message(session, lifetime=timedelta(seconds=-1))

    await task_runner.run_task(TaskName.SEND_QUEUED_MAIL)

    assert mailer.messages == []
