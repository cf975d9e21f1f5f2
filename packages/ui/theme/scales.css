/* The colours that HeroUI's components read. */
@theme inline static {
  --color-accent: var(--color-line);
  --color-danger: var(--color-error);
}

@theme {
  /* In px, so that only text grows with the font scale. */
  --spacing: 4px;

  /* Below this width, the logger's controls are narrower. */
  --breakpoint-xs: 360px;

  --radius-tile: 14px;
  --radius-row: 20px;
  --radius-card: 22px;
  --radius-panel: 28px;

  /* Each weight is a font family of its own. */
  --font-normal: 'Figtree_500Medium';
  --font-medium: 'Figtree_500Medium';
  --font-semibold: 'Figtree_600SemiBold';
  --font-bold: 'Figtree_700Bold';
  --font-extrabold: 'Figtree_800ExtraBold';

  --text-xs: 0.75rem;
  --text-xs--line-height: 1rem;
  --text-sm: 0.8125rem;
  --text-sm--line-height: 1.125rem;
  --text-base: 0.9375rem;
  --text-base--line-height: 1.25rem;
  --text-lg: 1.0625rem;
  --text-lg--line-height: 1.375rem;
  --text-xl: 1.3125rem;
  --text-xl--line-height: 1.625rem;
  --text-2xl: 1.5rem;
  --text-2xl--line-height: 1.875rem;
  --text-3xl: 1.875rem;
  --text-3xl--line-height: 2.25rem;
  --text-4xl: 2.875rem;
  --text-4xl--line-height: 3.5rem;
  --text-5xl: 4rem;
  --text-5xl--line-height: 4.75rem;
}
