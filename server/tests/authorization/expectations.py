"""The status that each role gets from each operation, when it names the owner's records."""


def build_statuses(*, guest, other_member, editor, owner):
    # Requests are sent in this order. The owner is last because theirs can delete the record.
    return {"guest": guest, "other_member": other_member, "editor": editor, "owner": owner}


def expect_for_everyone(status):
    return build_statuses(guest=status, other_member=status, editor=status, owner=status)


def allow_members(status):
    return build_statuses(guest=401, other_member=status, editor=status, owner=status)


def allow_owner(status, *, refusal=404):
    return build_statuses(guest=401, other_member=refusal, editor=refusal, owner=status)


def allow_all_but_owner(status, *, refusal=403):
    return build_statuses(guest=401, other_member=status, editor=status, owner=refusal)


def allow_editors(status):
    return build_statuses(guest=401, other_member=403, editor=status, owner=403)


EXPECTED_STATUSES = {
    "check_liveness": expect_for_everyone(200),
    "check_readiness": expect_for_everyone(200),
    "sign_up": expect_for_everyone(201),
    "sign_in": expect_for_everyone(200),
    "refresh_tokens": expect_for_everyone(401),
    "sign_out": expect_for_everyone(401),
    "get_scoring_rules": expect_for_everyone(200),
    "search_products": expect_for_everyone(200),
    "count_products": expect_for_everyone(200),
    "search_ingredients": expect_for_everyone(200),
    "preview_avoid_term": expect_for_everyone(200),
    "request_reset_code": expect_for_everyone(204),
    "reset_password": expect_for_everyone(400),
    "redirect_to_public_photo": expect_for_everyone(404),
    "list_reviews": expect_for_everyone(200),
    "get_review_summary": expect_for_everyone(200),
    "get_account": allow_members(200),
    "delete_account": allow_members(204),
    "update_account": allow_members(200),
    "export_account": allow_members(200),
    "get_profile": allow_members(200),
    "save_profile": allow_members(200),
    "create_label_analysis": allow_members(200),
    "list_alternatives": allow_members(200),
    "list_recommendations": allow_members(200),
    "list_favorites": allow_members(200),
    "save_favorite": allow_members(204),
    "delete_favorite": allow_members(204),
    "read_label_photo": allow_members(200),
    "change_password": allow_members(204),
    "list_progress_entries": allow_members(200),
    "delete_progress_entry": allow_members(204),
    "list_routines": allow_members(200),
    "save_routine": allow_members(200),
    "delete_routine": allow_members(204),
    "list_archived_steps": allow_members(200),
    "save_archived_step": allow_members(204),
    "list_wash_schedules": allow_members(200),
    "save_wash_schedule": allow_members(204),
    "list_wash_day_overrides": allow_members(200),
    "save_wash_day_override": allow_members(204),
    "delete_wash_day_override": allow_members(204),
    "list_completions": allow_members(200),
    "save_completion": allow_members(204),
    "delete_completion": allow_members(204),
    "submit_correction": allow_members(201),
    "list_submissions": allow_members(200),
    "check_barcode": allow_members(200),
    "delete_submission": allow_members(204),
    "list_own_reviews": allow_members(200),
    "delete_review": allow_members(204),
    "list_helpful_votes": allow_members(200),
    "delete_helpful_vote": allow_members(204),
    "list_review_reports": allow_members(200),
    "list_blocked_members": allow_members(200),
    "unblock_member": allow_members(204),
    "submit_product": allow_owner(201),
    "upload_media": allow_owner(201, refusal=422),
    "get_media": allow_owner(200),
    "save_progress_entry": allow_owner(201),
    "update_progress_entry": allow_owner(200),
    "save_review": allow_owner(201),
    "update_review": allow_owner(200),
    "get_product_by_barcode": build_statuses(guest=404, other_member=404, editor=200, owner=200),
    "get_product": build_statuses(guest=404, other_member=404, editor=200, owner=200),
    "save_helpful_vote": allow_all_but_owner(204),
    "report_review": allow_all_but_owner(204),
    "block_member": allow_all_but_owner(204, refusal=400),
    "list_pending_submissions": allow_editors(200),
    "get_submission": allow_editors(200),
    "edit_submission": allow_editors(200),
    "approve_submission": allow_editors(200),
    "reject_submission": allow_editors(200),
    "list_unknown_names": allow_editors(200),
    "get_ingredient": allow_editors(200),
    "save_ingredient": allow_editors(200),
    "list_reported_reviews": allow_editors(200),
    "hide_review": allow_editors(204),
    "dismiss_review_reports": allow_editors(204),
}
