@font-face {
  font-family: Inter;
  src: url('../fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('../fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#fcf4f4, #1a0d14);
  --surface: light-dark(#ffffff, #26151e);
  --surface-muted: light-dark(#f6eaec, #35202b);
  --border: light-dark(#efdde0, #45293a);
  --outline: light-dark(#a08690, #8c6879);
  --text: light-dark(#26131b, #fbeaf1);
  --text-muted: light-dark(#74565f, #cda9b8);
  --primary: light-dark(#9b1b53, #f58db8);
  --on-primary: light-dark(#ffffff, #3a0a20);
  --primary-tint: light-dark(#fae3ec, #481f33);
}

* {
  box-sizing: border-box;
}
body {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.35 Inter,
    system-ui,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1,
.brand {
  font:
    600 30px/1.2 Fraunces,
    serif;
}
h2 {
  font-size: 17px;
}
h2,
strong,
th {
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
td a:hover {
  text-decoration: underline;
}
small {
  display: block;
  margin-top: 2px;
  color: var(--text-muted);
  font:
    13px/1.35 Inter,
    system-ui,
    sans-serif;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted {
  color: var(--text-muted);
}
.nowrap {
  white-space: nowrap;
}

.ellipsis {
  max-width: 320px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Layout */
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 28px 16px 20px;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.brand {
  padding: 0 12px;
  font-size: 26px;
}
.footnote {
  margin-top: auto;
  padding: 0 12px;
  color: var(--text-muted);
  font-size: 12px;
}
nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
}
nav a {
  padding: 12px;
  border-radius: 12px;
  color: var(--text-muted);
  white-space: nowrap;
}
nav a:hover {
  background: var(--surface-muted);
}
nav a[aria-current='page'] {
  background: var(--primary-tint);
  color: var(--primary);
}
main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1160px;
  padding: 28px 32px 48px;
}
main > header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  gap: 20px;
  align-items: start;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: 12px;
}

/* Cards and tables */
.card,
.person {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.card {
  overflow-x: auto;
}
.person {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px;
  color: inherit;
  overflow-wrap: anywhere;
}
.person:hover {
  border-color: var(--outline);
}
.person .badge {
  margin-left: auto;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: #f7a8c4;
  color: #26131b;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px 16px;
  text-align: left;
}
th {
  color: var(--text-muted);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
td,
.empty {
  border-top: 1px solid var(--border);
}
td:empty::before {
  color: var(--text-muted);
  content: '–';
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.empty {
  padding: 32px 16px;
  color: var(--text-muted);
  text-align: center;
}
.swatch {
  display: inline-block;
  width: 18px;
  height: 18px;
  margin-right: 10px;
  border: 1px solid var(--border);
  border-radius: 50%;
  vertical-align: -3px;
}

/* Status */
.badge {
  padding: 4px 9px;
  border-radius: 999px;
  background: light-dark(#ece9ed, #352e38);
  color: light-dark(#4a4550, #cfc7d2);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.badge + small {
  margin-top: 8px;
  white-space: normal;
}
.notice,
[role='alert'] {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}
.success,
.notice {
  background: light-dark(#ddf3e8, #16352b);
  color: light-dark(#0b5d3e, #6fddb0);
}
.info {
  background: light-dark(#e2eafb, #1e2a48);
  color: light-dark(#1d449c, #9dbdfb);
}
.warning {
  background: light-dark(#fcebcf, #3d2c12);
  color: light-dark(#7a4100, #f7c566);
}
.error,
[role='alert'] {
  background: light-dark(#fce4e2, #45191b);
  color: light-dark(#a3191c, #ff9c96);
}

/* Forms */
.form {
  display: flex;
  flex-direction: column;
  gap: 14px;
  max-width: 720px;
  padding: 24px;
}
.form footer {
  display: flex;
  gap: 20px;
  align-items: center;
  margin-top: 6px;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 260px), 1fr));
  gap: 14px;
}
.fields + h2 {
  margin-top: 10px;
}
.line {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 88px;
  gap: 14px;
}
.inline {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  justify-content: flex-end;
}
.decision {
  flex-wrap: nowrap;
}
.decision input {
  width: 150px;
}
.inline input[type='number'] {
  width: 76px;
}
.line-headings {
  margin-bottom: -8px;
  font-size: 13px;
  font-weight: 600;
}
label {
  display: flex;
  flex-direction: column;
  gap: 6px;
  font-size: 13px;
  font-weight: 600;
}
input,
select {
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font:
    15px Inter,
    system-ui,
    sans-serif;
}
select {
  padding-right: 36px;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='m1 1 5 5 5-5' fill='none' stroke='%23a08690' stroke-width='2'/%3E%3C/svg%3E")
    right 14px center / 12px no-repeat var(--surface);
  appearance: none;
}
label [role='alert'] {
  padding: 0;
  background: none;
}
label:has([role='alert']) input {
  border-color: light-dark(#a3191c, #ff9c96);
}
input[type='search'] {
  width: 280px;
}
.check {
  flex-direction: row;
  gap: 10px;
  align-items: center;
  font-size: 15px;
  font-weight: 400;
}
.check input {
  width: 20px;
  margin: 0;
  accent-color: var(--primary);
}
button,
.button {
  display: inline-flex;
  align-items: center;
  height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font:
    600 15px Inter,
    system-ui,
    sans-serif;
  cursor: pointer;
}
button:hover,
.button:hover,
button:disabled {
  opacity: 0.85;
}
.tonal {
  background: var(--primary-tint);
  color: var(--primary);
}

/* A scanner needs black on white in both color schemes. */
.label {
  border: 2px solid #000;
  border-radius: 8px;
  background: #fff;
  color: #000;
}
.label p {
  padding: 16px 20px;
}
.label p + p {
  border-top: 2px solid #000;
}
.label small {
  color: #000;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.label strong {
  display: block;
  font-size: 24px;
  overflow-wrap: anywhere;
}
.label img {
  width: 100%;
  margin-top: 8px;
}

@media (width < 860px) {
  body {
    display: block;
  }
  .sidebar {
    position: static;
    gap: 12px;
    height: auto;
    padding: 16px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .footnote {
    display: none;
  }
  nav {
    flex-direction: row;
    overflow-x: auto;
  }
  main {
    padding: 20px 16px;
  }
}

.message {
  padding: 0 16px;
}
.message + .message {
  border-top: 1px solid var(--border);
}
.message[open] {
  padding-bottom: 16px;
}
.message summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 14px 0;
  cursor: pointer;
}
.message summary > :last-child {
  margin-left: auto;
}
.message iframe {
  width: 100%;
  height: 340px;
  margin-top: 12px;
  border: 0;
  border-radius: 12px;
}
.message pre {
  font: inherit;
  white-space: pre-wrap;
}
