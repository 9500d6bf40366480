import type { Page, Request } from '@playwright/test';

// Messages from Chromium and from libraries' web builds, which say nothing about the app on a phone.
const BROWSER_ONLY_MESSAGES = [
  /^(Failed to load resource|WebSocket connection to|Refused to execute script)/,
  /GL Driver Message|WebGL/,
  /^(props\.pointerEvents|"\w+\*" style props) (is|are) deprecated/,
  // The bottom sheet's web code does not recognize react-native-web's text input.
  /^could not find scrollable ref!/,
];

/** Returns a set that fills with the page's errors and warnings. */
export function collectProblems(page: Page): Set<string> {
  const problems = new Set<string>();
  page.on('pageerror', (error) => problems.add(`uncaught: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    if (BROWSER_ONLY_MESSAGES.some((pattern) => pattern.test(message.text()))) return;
    problems.add(`${message.type()}: ${message.text()}`);
  });
  return problems;
}

/** Returns a set that holds the page's unanswered requests. */
export function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}
