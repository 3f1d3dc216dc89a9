main { padding-bottom: 0; }
nav { position: sticky; bottom: 0; display: grid; gap: 8px; padding: 12px 0; background: var(--background); }
a:not(.button) { color: inherit; text-decoration: none; }
img, video { display: block; background: var(--fill); object-fit: cover; }
.text { white-space: pre-line; }
.item { display: flex; align-items: center; gap: 12px; }
.item > div { flex: 1; }
.avatar { flex: none; width: 44px; height: 44px; border-radius: 50%; }
.thumbnail { flex: none; width: 64px; height: 64px; border-radius: 12px; }
.gallery { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
.gallery > * { flex: none; width: 88%; height: auto; aspect-ratio: 1; border-radius: 12px; scroll-snap-align: center; }
.gallery > :only-child { width: 100%; aspect-ratio: revert-layer; }
.grid { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.grid .card { align-content: start; gap: 4px; padding: 8px 8px 12px; }
.grid img { width: 100%; margin-bottom: 4px; aspect-ratio: 1; border-radius: 10px; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
