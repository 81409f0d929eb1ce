import escapeHtml from "escape-html";
import type { ReceivedMessage } from "./fake-smtp-server";

function renderMessage({ to, subject, text, attachments }: ReceivedMessage): string {
  const links = attachments.map(
    ({ filename = "attachment", content }) =>
      `<a download="${escapeHtml(filename)}" href="data:;base64,${content.toString("base64")}">${escapeHtml(filename)}</a>`,
  );
  const body = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return `<article><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p><pre>${body}</pre>${links.join(" ")}</article>`;
}

export function renderInboxPage(messages: readonly ReceivedMessage[]): string {
  return `<!doctype html><html lang="en"><title>Traslia development inbox</title>
<style>body { font: 15px system-ui; max-width: 720px; margin: auto } article { border-top: 1px solid #ccc; padding-bottom: 16px } pre { font: inherit; white-space: pre-wrap }</style>
<h1>Inbox (${messages.length})</h1>${messages.map(renderMessage).reverse().join("")}`;
}
