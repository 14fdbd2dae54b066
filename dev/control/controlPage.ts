import { html } from 'hono/html';
import type { ControlSection } from './control.types';

function renderSection({ title, statusFields, controls }: ControlSection) {
  return html`<form method="post">
    <h2>${title}</h2>
    <input type="hidden" name="title" value="${title}" />
    <dl>
      ${Object.entries(statusFields).map(
        ([name, value]) =>
          html`<dt>${name}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>
    ${controls.map(({ label }) => html`<button name="label" value="${label}">${label}</button> `)}
  </form>`;
}

export function renderControlPage(sections: ControlSection[], previewPort: number) {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <link rel="icon" href="data:," />
      <title>Armrest controls</title>
      <style>
        :root {
          color-scheme: dark;
          background: #1a1d22;
          font: 15px system-ui;
        }
        main {
          display: grid;
          grid-template-columns: repeat(auto-fill, minmax(380px, 1fr));
          gap: 16px;
        }
        body {
          margin: 24px;
        }
        form {
          padding: 0 16px 16px;
          border-radius: 18px;
          background: #2b2f37;
        }
        dl {
          display: grid;
          grid-template-columns: auto 1fr;
          gap: 4px 16px;
        }
        dt {
          color: #aeb3bc;
        }
        dd {
          margin: 0;
          overflow-wrap: anywhere;
        }
        button {
          margin-top: 6px;
          padding: 8px 12px;
          border: 0;
          border-radius: 10px;
          background: #454a55;
          cursor: pointer;
        }
      </style>
      <h1>Armrest controls</h1>
      <p>
        Keep <a href="http://localhost:${previewPort}" target="_blank">the preview</a> visible in a
        second window: in a hidden tab the app pauses, as it does in a phone's background. Its
        latency figures include a development build and a socket relay, so they say nothing about a
        phone.
      </p>
      <main>${sections.map(renderSection)}</main>
      <script>
        setInterval(async () => {
          const text = await (await fetch('/')).text();
          const next = new DOMParser().parseFromString(text, 'text/html').querySelector('main');
          const current = document.querySelector('main');
          if (!current.isEqualNode(next)) current.replaceWith(next);
        }, 500);
      </script>
    </html>`;
}
