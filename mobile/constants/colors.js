export const COLORS = {
    background: '#09091A',
    card: '#13132A',
    sheet: '#0F1028',
    raised: '#1A1B2E',
    tabBar: 'rgba(20, 20, 35, 0.92)',
    scrim: 'rgba(0, 0, 0, 0.55)',

    border: 'rgba(255, 255, 255, 0.08)',
    faintFill: 'rgba(255, 255, 255, 0.04)',
    softFill: 'rgba(255, 255, 255, 0.05)',
    track: 'rgba(255, 255, 255, 0.06)',
    strongFill: 'rgba(255, 255, 255, 0.1)',

    accent: '#8947CA',
    accentText: '#C9A8F0',
    onAccent: '#FFFFFF',
    running: '#44C8CA',

    text: '#EDEDF5',
    secondary: 'rgba(237, 237, 245, 0.6)',
    sectionLabel: '#9199BA',

    good: '#4CAF50',
    warning: '#FFA726',
    error: '#EF5350',
    info: '#42A5F5',
    onStatus: '#09091A',
};

export const SEVERITY_COLORS = { info: COLORS.info, warning: COLORS.warning, critical: COLORS.error };

/** A `#RRGGBB` colour of the table at an opacity from 0 to 1. */
export function faded(color, opacity) {
    const alpha = Math.round(opacity * 255);
    return color + alpha.toString(16).padStart(2, '0');
}
