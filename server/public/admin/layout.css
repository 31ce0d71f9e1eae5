.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  max-width: 1520px;
  margin: 0 auto;
}

.shell main {
  padding: 32px 32px 48px;
}

.sidebar {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: calc(100vh - 32px);
  margin: 16px 0 0 16px;
  padding: 18px 12px 8px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.brand {
  padding: 0 12px;
  font: 400 32px/36px var(--serif);
}

.sidebar nav {
  flex: 1;
}

.sidebar nav .eyebrow {
  padding: 14px 12px 6px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 38px;
  padding: 0 12px;
  border-radius: var(--pill-radius);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--recessed);
}

.sidebar nav a[aria-current] {
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
}

.sidebar-account {
  display: grid;
  padding: 12px 12px 0;
  border-top: 1px solid var(--border);
}

.sidebar-account .actions {
  gap: 0;
  margin: 2px -12px 0;
}

.page-header {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 24px;
  margin-bottom: 4px;
}

.page-header > .actions {
  flex: none;
}

.page-header h1 {
  overflow-wrap: anywhere;
}

.page-header .eyebrow {
  margin-bottom: 6px;
}

.page-description {
  margin-top: 6px;
  color: var(--text-secondary);
  font-size: 15px;
  line-height: 22px;
}

.back-link {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: 24px;
  margin-top: -10px;
  color: var(--accent);
  text-decoration: none;
}

.back-link .icon {
  width: 14px;
  height: 14px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.narrow {
  max-width: 640px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 330px;
  align-items: start;
  gap: 20px;
}

.columns-even {
  grid-template-columns: 1fr 1fr;
  align-items: stretch;
}

.actions,
.toolbar,
.spread,
.media {
  display: flex;
  align-items: center;
  gap: 12px;
}

.actions,
.toolbar {
  flex-wrap: wrap;
}

.toolbar,
.spread {
  justify-content: space-between;
}

.form-footer {
  position: sticky;
  bottom: 0;
  margin: -12px -12px -16px;
  padding: 16px 12px;
  background: linear-gradient(rgb(252 253 255 / 0%), var(--page) 14px);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 20px 24px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.card-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.card-header .button-quiet {
  margin: -4px -12px -4px 0;
}

.card-header-compact {
  margin: -4px 0 -8px;
}

.sign-in {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100vh;
}

.sign-in-hero {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  margin: 16px;
  padding: 32px 40px 40px;
  border-radius: var(--card-radius);
  background: var(--hero-gradient);
  color: var(--on-dark);
}

.sign-in-hero .brand {
  padding: 0;
}

.sign-in-hero img {
  align-self: center;
  max-height: 50vh;
}

.sign-in-motto {
  font: 400 44px/48px var(--serif);
  letter-spacing: -0.8px;
}

.sign-in-motto em {
  display: block;
  color: var(--on-dark-accent);
}

.sign-in-form {
  place-self: center;
  gap: 20px;
  width: min(400px, 100% - 40px);
}

.sign-in-form h1 {
  margin-top: 6px;
  font-size: 56px;
  line-height: 60px;
  letter-spacing: -1.2px;
}

@media (width < 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .page-header {
    flex-wrap: wrap;
  }

  .page-header > .actions {
    flex: initial;
  }
}

@media (width < 820px) {
  .shell,
  .sign-in {
    grid-template-columns: minmax(0, 1fr);
  }

  .shell main {
    padding: 24px 16px;
  }

  .sidebar {
    position: static;
    height: auto;
    margin-right: 16px;
  }

  .sidebar nav,
  .sidebar nav div {
    display: flex;
    flex-wrap: wrap;
  }

  .sidebar nav .eyebrow,
  .sign-in-hero {
    display: none;
  }

  .card {
    overflow-x: auto;
  }
}
