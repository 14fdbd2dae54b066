import type { QrPayload } from '@armrest/shared';
import { html, raw } from 'hono/html';
import { renderSVG } from 'uqr';
import { formatTypedAddress } from '../discovery/agentEndpoint';
import { PIN_PAGE_STYLES } from './pinPageStyles';

const QR_QUIET_ZONE_MODULES = 4;

// The request for the outcome stays open until the PIN closes. It fails when the agent has gone,
// which ends the PIN too.
const PAGE_SCRIPT = `
  const expiresAtMs = Date.now() + Number(document.body.dataset.remainingMs);
  const countdownTimer = setInterval(updateCountdown, 1000);

  function updateCountdown() {
    const remainingS = Math.round((expiresAtMs - Date.now()) / 1000);
    if (remainingS <= 0) return showOutcome({ status: 'expired' });
    const seconds = String(remainingS % 60).padStart(2, '0');
    document.getElementById('countdown').textContent = Math.floor(remainingS / 60) + ':' + seconds;
  }

  function showOutcome({ status, deviceName }) {
    clearInterval(countdownTimer);
    document.getElementById('device-name').textContent = deviceName;
    for (const section of document.querySelectorAll('section')) {
      section.hidden = !section.dataset.statuses.split(' ').includes(status);
    }
  }

  updateCountdown();
  fetch(location.pathname + '/outcome')
    .then((response) => response.json())
    .then(showOutcome, () => showOutcome({ status: 'cancelled' }));
`;

export function renderPinPage(qrPayload: QrPayload, remainingMs: number) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Pair your phone · Armrest</title>
        ${raw(`<style>${PIN_PAGE_STYLES}</style>`)}
      </head>
      <body data-remaining-ms="${remainingMs}">
        <header>
          <svg viewBox="0 0 96 96" aria-hidden="true">
            <path
              d="M18 52a7 7 0 0 1 14 0v6h32v-6a7 7 0 0 1 14 0v13a7 7 0 0 1-7 7H25a7 7 0 0 1-7-7zM28 72v6M68 72v6M31 29a25 25 0 0 1 34 0M39 38a13 13 0 0 1 18 0M48 46h.01"
            />
          </svg>
          Armrest
        </header>
        <main aria-live="polite">${renderOpenPin(qrPayload)} ${renderOutcomes()}</main>
        ${raw(`<script>${PAGE_SCRIPT}</script>`)}
      </body>
    </html>`;
}

function renderOpenPin(qrPayload: QrPayload) {
  const { host, code } = qrPayload;
  const qrCode = renderSVG(JSON.stringify(qrPayload), { border: QR_QUIET_ZONE_MODULES });
  return html`<section class="pairing" data-statuses="open">
    <div>
      <h1>Pair your phone</h1>
      <p>Open Armrest on your phone, then scan the code or enter this PIN.</p>
      <div class="card">
        <div class="pin">${Array.from(code, (digit) => html`<span>${digit}</span>`)}</div>
        <div class="details">
          <div class="address">
            <strong>${host}</strong>
            ${formatTypedAddress(qrPayload)}
          </div>
          <div class="expiry" role="timer">Expires in <span id="countdown"></span></div>
        </div>
      </div>
    </div>
    <div class="card qr-code" role="img" aria-label="Pairing QR code">${raw(qrCode)}</div>
  </section>`;
}

function renderOutcomes() {
  return html`<section class="outcome positive" data-statuses="paired" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5" /></svg>
      <h1><bdi id="device-name"></bdi> is paired</h1>
      <p>Carry on with your phone. You can close this page.</p>
    </section>
    <section class="outcome caution" data-statuses="expired cancelled" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="12" cy="12" r="10" />
        <path d="M12 6v6l4 2" />
      </svg>
      <h1>This PIN has expired</h1>
      <p>Ask for a new one in Armrest on your phone. You can close this page.</p>
    </section>
    <section class="outcome danger" data-statuses="disabled" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <rect x="3" y="11" width="18" height="11" rx="2" />
        <path d="M7 11V7a5 5 0 0 1 10 0v4" />
      </svg>
      <h1>Too many wrong PINs</h1>
      <p>Pairing is off until you run <code>armrest-agent pair</code> on this box.</p>
    </section>`;
}
