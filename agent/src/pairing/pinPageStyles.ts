/** The layout is 100 by 56 rem and scales with the window, from a handheld to a 4K TV. */
export const PIN_PAGE_STYLES = `
  * { box-sizing: border-box; margin: 0; }
  html { font-size: min(1vw, 1.78vh); color-scheme: dark; }
  body {
    min-height: 100vh; display: grid; grid-template: auto minmax(38rem, auto) / 90rem; gap: 2.5rem;
    place-content: center; color: #f0f2f6; font: 2.3rem/1.35 system-ui, sans-serif;
    background:
      radial-gradient(60% 70% at 0 0, #8ab8ff26, transparent),
      radial-gradient(45% 60% at 100% 35%, #ff9f6a14, transparent),
      radial-gradient(60% 55% at 50% 105%, #b9a3fc1c, transparent), #1a1d22;
  }
  section[hidden] { display: none; }
  h1 { font-size: 5rem; line-height: 1.15; letter-spacing: -0.02em; overflow-wrap: anywhere; }
  p { margin: 1.2rem 0 2rem; color: #aeb3bc; }
  code, .pin, .address { font-family: ui-monospace, monospace; }
  code { color: #f0f2f6; }

  header { display: flex; align-items: center; gap: 1.4rem; font-size: 2.6rem; font-weight: 700; }
  header svg, .outcome svg { fill: none; stroke-linecap: round; stroke-linejoin: round; }
  header svg {
    width: 4.6rem; border-radius: 1.1rem; stroke: #071021; stroke-width: 5.5;
    background: linear-gradient(135deg, #a9ccff, #7c8cf8);
  }

  .card {
    position: relative; padding: 2rem; border: 0.1rem solid #ffffff17; border-radius: 2.6rem;
    background: #2b2f37; box-shadow: 0 1.5rem 4rem #0005;
  }
  .card::before {
    content: ''; position: absolute; inset: -0.1rem 10% auto; height: 0.1rem;
    background: linear-gradient(90deg, transparent, #fff7, transparent);
  }

  .pairing {
    height: 100%; display: grid; grid-template-columns: 48rem 38rem; gap: 4rem;
    align-content: center;
  }
  .pairing > :first-child { display: grid; grid-template-rows: auto 1fr auto; }
  .qr-code { align-self: center; }
  .qr-code svg { display: block; border-radius: 1.2rem; shape-rendering: crispEdges; }
  .pin { display: flex; gap: 0.8rem; font-size: 7rem; font-weight: 700; line-height: 10.5rem; }
  .pin span { flex: 1; border-radius: 1.3rem; background: #0e1013; text-align: center; }
  .pin span:nth-child(3) { margin-right: 1.4rem; }
  .details {
    margin-top: 1.8rem; display: flex; align-items: center; justify-content: space-between;
    gap: 1.5rem; font-size: 1.9rem;
  }
  .address { color: #aeb3bc; overflow-wrap: anywhere; }
  .address strong { display: block; color: #f0f2f6; font-size: 2.2rem; }
  .expiry {
    flex: none; padding: 0.8rem 1.7rem; border-radius: 3rem; background: #8ab8ff2b;
    color: #8ab8ff; font-weight: 600; font-variant-numeric: tabular-nums;
  }

  .outcome { height: 90%; display: grid; place-content: center; justify-items: center; text-align: center; }
  .outcome svg {
    width: 11rem; margin-bottom: 3rem; padding: 2.6rem; border: 0.1rem solid; border-radius: 3.2rem;
    stroke-width: 2;
  }
  .positive svg { stroke: #4ade80; background: #4ade802b; border-color: #4ade8047; }
  .caution svg { stroke: #fbbf24; background: #fbbf242b; border-color: #fbbf2447; }
  .danger svg { stroke: #ffa0a0; background: #ffa0a02b; border-color: #ffa0a047; }
`;
