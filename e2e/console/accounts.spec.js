import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { LOGINS, MARKUP, openConsole } from '../support/console';

const NEW_PASSWORD = 'a-new-test-password';

async function readMail(page, email) {
  const messages = await (await page.request.get(`${API_URL}/dev/mail.json`)).json();
  return messages.filter((message) => message.to === email);
}

const getLink = (message) => message.body.match(/http\S+/)[0];

/** Resolves to the address and the invitation mail of a new editor. */
async function inviteEditor(page, name = 'Invited Editor') {
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  await openConsole(page, 'editors/');
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send the invitation' }).click();
  await expect(page.getByText(`The invitation was sent to ${email}.`)).toBeVisible();
  const [invitation] = await readMail(page, email);
  return { email, invitation };
}

async function choosePassword(page, message) {
  await page.goto(getLink(message));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByLabel('Repeat the password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByText('Your password is saved.')).toBeVisible();
}

async function signInWithProvider(page, email, { isVerified = true } = {}) {
  await page.context().clearCookies();
  await page.goto('/console/account/');
  await page.getByRole('link', { name: 'Sign in with your organization' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('The address is verified').setChecked(isVerified);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('signs in by keyboard and opens the requested page', async ({ page }) => {
  await page.goto('/console/audit-log/');

  await expect(page.getByLabel('Email')).toBeFocused();
  await page.keyboard.type(LOGINS.editor.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${LOGINS.editor.password}\n`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Audit log');
});

test('keeps markup in a name as text in the mail, the list and the dialog', async ({ page }) => {
  const { email, invitation } = await inviteEditor(page, MARKUP);
  const row = page.getByRole('listitem').filter({ hasText: email });

  await row.getByRole('button', { name: 'Deactivate' }).click();

  expect(invitation.content_type).toBe('text/plain');
  expect(invitation.body).toContain(`Hello ${MARKUP},`);
  await expect(row).toContainText(MARKUP);
  await expect(page.getByRole('dialog')).toContainText(`${MARKUP} will be signed out`);
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('resets a password with a link that works once', async ({ page }) => {
  const { email } = await inviteEditor(page);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect.poll(() => readMail(page, email)).toHaveLength(2);
  const [resetMail] = await readMail(page, email);
  await choosePassword(page, resetMail);
  await page.goto(getLink(resetMail));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('This link no longer works');
});

test('ends the login and the socket of a deactivated editor', async ({ page, browser }) => {
  const { email, invitation } = await inviteEditor(page);
  const editorPage = await browser.newPage();
  const socketPromise = editorPage.waitForEvent('websocket');
  await choosePassword(editorPage, invitation);
  const socket = await socketPromise;
  const row = page.getByRole('listitem').filter({ hasText: email });
  await expect(row).toContainText('Last sign-in');
  expect(socket.isClosed()).toBe(false);

  await row.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect.poll(() => socket.isClosed()).toBe(true);
  await editorPage.reload();
  await expect(editorPage).toHaveURL(/\/console\/sign-in/);
  await editorPage.close();
});

test('signs an invited editor in with the identity provider', async ({ page }) => {
  const { email } = await inviteEditor(page);

  await signInWithProvider(page, email);

  await expect(page.getByRole('main')).toContainText(`Your account ${email}`);
});

test('refuses an address that the identity provider has not verified', async ({ page }) => {
  await signInWithProvider(page, LOGINS.editor.email, { isVerified: false });

  await expect(page.getByRole('alert')).toHaveText(
    'Your organization has not verified your email address.',
  );
});

test('refuses a verified address that was not invited', async ({ page }) => {
  await signInWithProvider(page, 'visitor@example.org');

  await expect(page.getByRole('alert')).toContainText('visitor@example.org has no access.');
});
