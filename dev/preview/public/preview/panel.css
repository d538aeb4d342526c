.wide-preview {
  --surface: light-dark(#ffffff, #191d3b);
  --fill: light-dark(#e9edfb, #232846);
  --text: light-dark(#141936, #dee0ff);
  --text-secondary: light-dark(#535a78, #a9b0c9);
  --primary: light-dark(#0058ca, #b0c6ff);
  --on-primary: light-dark(#ffffff, #002661);
  color-scheme: light dark;
  display: flex;
  height: 100%;
  gap: 56px;
  align-items: center;
  justify-content: center;
  background: radial-gradient(at 35% 0, light-dark(#f3f5ff, #1d2557), light-dark(#d5ddf7, #05081f));
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

.phone {
  position: relative;
  height: min(864px, 100% - 32px);
  overflow: hidden;
  flex: none;
  border: 10px solid #11142b;
  border-radius: 40px;
  box-shadow:
    0 0 0 1.5px #3b4170,
    0 30px 70px #070b2866;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 48px 16px;
  background: linear-gradient(#3d3b8e, #b9679b 60%, #f7ad8b);
}

.home-screen .launcher {
  display: grid;
  gap: 6px;
  margin: auto auto 0;
  place-items: center;
  color: #141936;
}

.panel {
  display: flex;
  width: 380px;
  max-height: 100%;
  flex-direction: column;
  gap: 20px;
  overflow-y: auto;
  padding: 24px 4px;
}

.panel h1 {
  font:
    28px/34px Manrope-ExtraBold,
    sans-serif;
}

.panel h2 {
  margin: 0 4px 8px;
  color: var(--text-secondary);
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.card {
  padding: 6px 16px;
  border-radius: 20px;
  background: var(--surface);
}

.row {
  display: flex;
  min-height: 44px;
  gap: 10px;
  align-items: center;
  padding: 8px 0;
  text-align: left;
}

.row.card {
  padding: 12px 16px;
}

.row > div {
  min-width: 0;
  flex: 1;
  overflow-wrap: anywhere;
}

.wide-preview strong {
  display: block;
  font:
    15px/22px Inter-SemiBold,
    sans-serif;
}

.secondary {
  color: var(--text-secondary);
}

.wide-preview .pill {
  padding: 8px 14px;
  border-radius: 999px;
  background: var(--fill);
  color: var(--primary);
  font-family: Inter-SemiBold, sans-serif;
  white-space: nowrap;
}

.wide-preview .pill.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.wide-preview .pill:hover {
  filter: brightness(1.08);
}

.row input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.row input[type='text'] {
  min-width: 0;
  flex: 1;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--fill);
}

.message-body {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  white-space: pre-line;
}
