@import "@fontsource/bricolage-grotesque/800.css";

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    /* Keeps a focused control clear of the sticky search bar and the bottom dock. */
    scroll-padding: 6rem 0 11rem;
    /* Scroll anchoring would follow a row that changes rank. */
    overflow-anchor: none;
  }

  body {
    @apply bg-background text-body text-text antialiased;
  }

  button {
    touch-action: manipulation;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-text;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation: none !important;
      transition: none !important;
    }
  }
}

@layer components {
  .display-type {
    @apply font-display font-extrabold tracking-tight;
  }

  .eyebrow {
    @apply text-caption font-bold uppercase tracking-widest;
  }

  /* `dvh` excludes a phone browser's toolbars. Older browsers keep the first declaration. */
  .full-screen {
    min-height: 100vh;
    min-height: 100dvh;
  }

  .pressable {
    @apply select-none transition-transform duration-100 enabled:hover:brightness-110 enabled:active:scale-95 disabled:opacity-40;
  }
}

@layer utilities {
  .pb-safe {
    padding-bottom: max(theme("spacing.gutter"), env(safe-area-inset-bottom));
  }
}

@page {
  margin: 0;
}

@media print {
  html,
  body {
    color-scheme: light;
    background: none;
  }
}
