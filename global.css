@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source './node_modules/heroui-native/lib';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  /* The stock accent and danger, darkened until white text on them has a contrast of 4.5. */
  --color-accent-strong: oklch(0.55 0.18 254);
  --color-danger-strong: oklch(0.56 0.21 26);
}

@layer theme {
  :root {
    /* As text, the stock grey and red fall short of 4.5. */
    @variant light {
      --muted: oklch(0.5 0.014 286);
      --danger: oklch(0.55 0.21 26);
    }

    @variant dark {
      --muted: oklch(0.705 0.015 286);
      --danger: oklch(0.66 0.2 25);
    }
  }
}
