/** The app's palette, with system fonts so that the page needs no other request. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #F6F2E9; --textMuted: #59645D; --hero: #12332C; --hill: #265C4F;
  --onHero: #F6F2E9; --onHeroMuted: #A9C4BA; --reward: #EDBE54; --seal: #B93A24; --onSeal: #FBF6EA;
  --serif: 'Source Serif 4', 'Iowan Old Style', Georgia, 'Songti SC', 'Noto Serif CJK SC', serif;
}
@media (prefers-color-scheme: dark) {
  :root { --background: #0E1513; --textMuted: #9FACA5; --hero: #16423A; --hill: #24604F; }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; align-items: center; justify-content: center; min-height: 100vh; padding: 20px;
  background: var(--background); font: 1rem/1.5 Inter, system-ui, sans-serif;
}
main { width: 100%; max-width: 420px; }
article {
  position: relative; isolation: isolate; overflow: hidden; padding: 28px; border-radius: 24px;
  background: var(--hero); color: var(--onHero); font-variant-numeric: lining-nums;
}
.hills { position: absolute; z-index: -1; left: 0; bottom: 0; width: 100%; height: 55%; fill: var(--hill); fill-opacity: 0.35; }
.brand { display: flex; align-items: center; gap: 12px; font: 600 1.35rem var(--serif); }
.seal {
  display: grid; place-items: center; width: 44px; height: 44px; border-radius: 9px; transform: rotate(-5deg);
  background: var(--seal); color: var(--onSeal); outline: 1px solid; outline-offset: -4px; font-size: 24px;
}
h1 { margin-top: 32px; font: 600 1.75rem/1.25 var(--serif); overflow-wrap: anywhere; }
.streak { margin-top: 12px; color: var(--onHeroMuted); font-weight: 600; }
.streak strong { display: block; color: var(--reward); font: 600 5rem/1.1 var(--serif); }
.totals {
  display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; margin-top: 20px; padding-top: 16px;
  border-top: 1px solid color-mix(in srgb, var(--onHeroMuted) 30%, transparent); font: 600 1.5rem var(--serif);
}
.notice { margin: 12px 0 72px; }
footer { padding: 20px 12px 0; color: var(--textMuted); font-size: 0.875rem; text-align: center; }
`;
