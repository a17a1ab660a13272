import { parseInput } from "@roundway/server/http/validation";
import escapeHtml from "escape-html";
import { Router } from "express";
import { z } from "zod";
import type { CaughtMessage } from "./caught-message";
import type { MailCatcher } from "./mail-catcher";

const INBOX_MESSAGE_COUNT = 50;

const mailQuerySchema = z.object({ to: z.string().optional() });

function renderMessage(message: CaughtMessage): string {
  return `<article>
  <h2>${escapeHtml(message.subject)}</h2>
  <p>To ${escapeHtml(message.to)} at ${message.receivedAt}</p>
  <pre>${escapeHtml(message.text)}</pre>
</article>`;
}

function renderInbox(messages: CaughtMessage[]): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Roundway development inbox</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 40rem; margin: auto; padding: 1rem; }
  article { border-top: 1px solid GrayText; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; }
</style>
<h1>Development inbox</h1>
<p>Mail from the development server arrives here, newest first. <a href="">Reload</a></p>
${messages.map(renderMessage).join("\n") || "<p>No mail yet. Ask the app for a sign-in code.</p>"}`;
}

export function createMailRouter(mailCatcher: MailCatcher): Router {
  const router = Router();
  router.get("/dev/mail", (request, response) => {
    const { to } = parseInput(mailQuerySchema, request.query);
    response.json({ messages: mailCatcher.listMessages(to) });
  });
  router.get("/dev/inbox", (_request, response) => {
    const messages = mailCatcher.listMessages().slice(0, INBOX_MESSAGE_COUNT);
    response.send(renderInbox(messages));
  });
  return router;
}
