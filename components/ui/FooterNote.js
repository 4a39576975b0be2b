import Copy from './Copy';

/** A line above a screen's main button. It grows less than other text, to leave the page its room. */
export default function FooterNote({ isProblem, children }) {
  return (
    <Copy
      variant="caption"
      color={isProblem ? 'badInk' : 'inkSoft'}
      maxFontSizeMultiplier={1.3}
      style={{ textAlign: 'center' }}
    >
      {children}
    </Copy>
  );
}
