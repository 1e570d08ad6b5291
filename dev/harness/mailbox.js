const fs = require('node:fs');
const path = require('node:path');

const { waitUntil } = require('./waitUntil');

const MESSAGE_SEPARATOR = `${'-'.repeat(79)}\n`;
const CODE_SUBJECT_PATTERN = /^\d{6} is your Lotbook code$/;

function parseMessage(source) {
  const getHeader = (name) => source.match(new RegExp(`^${name}:\\s+(.*)$`, 'm'))[1];
  return {
    recipients: getHeader('To').split(', '),
    subject: getHeader('Subject'),
    // A Message-ID starts with the time in centiseconds; the Date header has whole seconds only.
    sentAt: Number.parseInt(getHeader('Message-ID').slice(1), 10),
    source,
  };
}

/** Reads what Django's file-based mail backend wrote to `mailDirectory`. */
function createMailbox(mailDirectory) {
  /** The complete messages to `email`, oldest first. */
  function listMessages(email) {
    return fs
      .readdirSync(mailDirectory)
      .map((fileName) => fs.readFileSync(path.join(mailDirectory, fileName), 'utf8'))
      .flatMap((content) => content.split(MESSAGE_SEPARATOR).slice(0, -1))
      .map(parseMessage)
      .filter((message) => message.recipients.includes(email))
      .sort((first, second) => first.sentAt - second.sentAt);
  }

  /** Waits for a message to `email` whose subject matches, and returns the latest such. */
  function waitForMessage(email, subjectPattern) {
    return waitUntil(`${email} has a message matching ${subjectPattern}`, () =>
      listMessages(email).findLast((message) => subjectPattern.test(message.subject)),
    );
  }

  async function getSignInCode(email) {
    const { subject } = await waitForMessage(email, CODE_SUBJECT_PATTERN);
    return subject.slice(0, 6);
  }

  return { getSignInCode, waitForMessage };
}

module.exports = { createMailbox };
