:root {
  color-scheme: light dark;
  --background: #e9edf3;
  --card: #ffffff;
  --fill: #e4e9f0;
  --border: #d9e0ea;
  --text: #0f172a;
  --muted: #55657b;
  --accent: #0a6cb4;
  --on-accent: #ffffff;
  --accent-tint: #e7f4ff;
  --danger: #c81a42;
  --danger-tint: #fdecef;
  --success: #127a3a;
  --success-tint: #e8fbf2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --card: #16181c;
    --fill: #262a30;
    --border: #2f3336;
    --text: #ffffff;
    --muted: #8b98a5;
    --accent: #1da1f2;
    --on-accent: #00131f;
    --accent-tint: #10283a;
    --danger: #ff5c6c;
    --danger-tint: #2c141c;
    --success: #00ba7c;
    --success-tint: #10281e;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--background); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
main { display: grid; gap: 12px; max-width: 460px; margin: auto; padding: 20px 16px 32px; }
h1, .brand { font: 600 26px/1.25 "Source Serif 4", Georgia, serif; }
h2 { font-size: 18px; }
.card { display: grid; gap: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.centered { justify-items: center; padding: 32px 16px; text-align: center; }
.muted { color: var(--muted); }
.small { font-size: 13px; }
.rows { display: grid; gap: 8px; }
.row { display: flex; justify-content: space-between; gap: 16px; }
.row dd { text-align: end; }
.row .fixed { flex: none; }
.total { padding-top: 10px; border-top: 1px solid var(--border); font-size: 18px; font-weight: 700; }
.copyable { font-weight: 600; -webkit-user-select: all; user-select: all; }
.notice { padding: 12px; border-radius: 12px; background: var(--accent-tint); }
.notice.danger { background: var(--danger-tint); }
.notice.danger strong { display: block; color: var(--danger); }
.symbol { display: grid; place-items: center; width: 72px; height: 72px; border-radius: 50%; background: var(--fill); color: var(--muted); font-size: 32px; }
.symbol.success { background: var(--success-tint); color: var(--success); }
.qr-code { justify-self: center; width: 200px; height: 200px; border-radius: 12px; }
.button { display: grid; place-items: center; width: 100%; min-height: 50px; padding: 8px 16px; border: 0; border-radius: 12px; background: var(--accent); color: var(--on-accent); font: inherit; font-size: 16px; font-weight: 600; text-decoration: none; cursor: pointer; }
.button.secondary { background: var(--fill); color: var(--text); }
.button.plain { background: none; color: var(--accent); }
.button:active { opacity: 0.6; }
.button.destructive { background: var(--danger-tint); color: var(--danger); }
ul { display: grid; gap: 8px; padding-inline-start: 20px; }
.field { display: grid; gap: 6px; font-size: 13px; font-weight: 600; }
.field input { min-height: 50px; padding: 0 16px; border: 1px solid var(--muted); border-radius: 12px; background: var(--card); color: var(--text); font-size: 16px; }
.choice { display: flex; gap: 12px; }
.choice input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
