/* The one source of colours. They are hex, because view capture cannot read oklch. */

@layer theme {
  :root {
    @variant light {
      --color-page: #ece9e4;
      --color-card: #fdfcfa;
      --color-recess: #e2ded8;
      --color-panel: #23221f;
      --color-primary: #1c1b19;
      --color-quiet: #625e58;
      --color-line: #d9512a;
      --color-emphasis: #a33615;
      --color-emphasis-wash: #f8e4db;
      --color-done: #3b6636;
      --color-done-wash: #e3ebdd;
      --color-error: #a63a2c;
      --color-divider: #ddd9d3;
    }

    @variant dark {
      --color-page: #161513;
      --color-card: #232220;
      --color-recess: #34322e;
      --color-panel: #2b2926;
      --color-primary: #f4f2ef;
      --color-quiet: #aba69e;
      --color-line: #f0703f;
      --color-emphasis: #ff9468;
      --color-emphasis-wash: #40261b;
      --color-done: #93c286;
      --color-done-wash: #263223;
      --color-error: #ff8f80;
      --color-divider: #34322e;
    }
  }
}

@theme static {
  --color-action: #c2431f;
  --color-destructive: #a63a2c;
  --color-on-action: #ffffff;
  --color-panel-control: #3c3a36;
  --color-scrim: #00000080;
}
