"""The plain and HTML bodies of a demo message."""

import json
from html import escape

from dev.demo_mail.templates import Contact, MessageTemplate

FONT_FAMILY = "font-family:Helvetica,Arial,sans-serif"


def render_text(template: MessageTemplate, sender: Contact) -> str:
    sections = [
        template.text.strip(),
        "\n".join(f"{label}: {value}" for label, value in template.details),
        *(f"{title}\n{teaser}" for title, teaser in template.articles),
        f"-- \n{sender.signature}" if sender.signature else "",
        f"Unsubscribe: https://{sender.domain}/preferences" if sender.unsubscribe else "",
    ]
    return "\n\n".join(section for section in sections if section)


def render_personal_html(text: str, image_content_id: str) -> str:
    lines = escape(text).replace("\n", "<br>")
    return (
        f'<div dir="ltr"><div>{lines}</div><div><br></div>'
        f'<img src="cid:{image_content_id}" alt="Pasted image" width="480"></div>'
    )


def render_branded_html(template: MessageTemplate, sender: Contact) -> str:
    """Lay the message out as marketing tools do: a 600-pixel table with inline styles."""
    color = sender.brand_color
    paragraphs = template.text.strip().split("\n\n")
    structured_data = (
        f'<script type="application/ld+json">{json.dumps(template.json_ld)}</script>'
        if template.json_ld
        else ""
    )
    button = (
        f'<p style="margin:28px 0 8px"><a href="https://{sender.domain}/account" '
        f'style="background:{color};color:#ffffff;padding:13px 24px;border-radius:8px;'
        f'font-weight:bold;text-decoration:none;display:inline-block">{escape(template.button)}'
        "</a></p>"
        if template.button
        else ""
    )
    return f"""<!doctype html>
<html><head><meta charset="utf-8">{structured_data}</head>
<body style="margin:0;background:#f3f4f6">
<table role="presentation" align="center" width="600" cellpadding="0" cellspacing="0"
 style="width:100%;max-width:600px;background:#ffffff;{FONT_FAMILY}">
<tr><td style="background:{color};color:#ffffff;padding:22px 28px;font-size:20px;font-weight:bold">
{escape(sender.name)}</td></tr>
<tr><td style="padding:28px;color:#1f2937;font-size:16px;line-height:24px">
<h1 style="margin:0 0 16px;font-size:26px;line-height:32px">{escape(template.subject)}</h1>
{"".join(f'<p style="margin:0 0 14px">{escape(paragraph)}</p>' for paragraph in paragraphs)}
{render_details(template)}{render_articles(template, sender)}{button}
</td></tr>
<tr><td style="padding:20px 28px;background:#f9fafb;color:#6b7280;font-size:12px">
{render_footer(sender)}</td></tr>
</table></body></html>"""


def render_details(template: MessageTemplate) -> str:
    cell_style = "padding:10px 0;border-top:1px solid #e5e7eb"
    rows = "".join(
        f'<tr><td style="{cell_style};color:#6b7280">{escape(label)}</td>'
        f'<td align="right" style="{cell_style};font-weight:bold">{escape(value)}</td></tr>'
        for label, value in template.details
    )
    return f'<table width="100%" cellspacing="0">{rows}</table>' if rows else ""


def render_articles(template: MessageTemplate, sender: Contact) -> str:
    return "".join(
        '<div style="margin-top:20px;padding-top:20px;border-top:1px solid #e5e7eb">'
        f'<a href="https://{sender.domain}/read/{index}" style="color:{sender.brand_color};'
        f'font-size:19px;font-weight:bold;text-decoration:none">{escape(title)}</a>'
        f'<p style="margin:6px 0 0;color:#4b5563">{escape(teaser)}</p></div>'
        for index, (title, teaser) in enumerate(template.articles)
    )


def render_footer(sender: Contact) -> str:
    footer = f"&copy; {escape(sender.name)}. All rights reserved."
    if sender.unsubscribe is None:
        return footer
    return (
        f'{footer} <a href="https://{sender.domain}/preferences" style="color:#6b7280">'
        f'Unsubscribe</a><img src="https://{sender.domain}/open.gif" width="1" height="1" alt="">'
    )
