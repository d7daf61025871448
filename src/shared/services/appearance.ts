/** Opaque `#RRGGBB` colours. */
export type ThemeColors = {
  background: string;
  foreground: string;
  textSecondary: string;
  outline: string;
  surfaceVariant: string;
  surfacePressed: string;
  error: string;
};

/** The colours for each system appearance. Both are equal unless the theme is Automatic. */
export type Appearance = {light: ThemeColors; dark: ThemeColors};
