/**
 * The tel: link for a phone number as people write it, or null. Of several numbers it takes the
 * first, it drops the "(0)" of "+44 (0)20", and it dials an extension after a pause.
 */
export const dialLink = phone => {
    const text = String(phone ?? '').replace(/(\+\d{1,3})\s*\(0\)/, '$1');
    const [, number = '', extension] =
        text.match(
            /(\+?\s?\(?\d[\d\s().\u2010-\u2015/-]*)(?:,?\s*(?:extension|ext\.?|x|#)\s*(\d+))?/i,
        ) ?? [];
    // A slash follows a short area code, or else starts a second number.
    const [first] = number.split('/');
    const digits = (first.replace(/\D/g, '').length > 7 ? first : number).replace(/[^\d+]/g, '');
    return digits.length < 3 ? null : `tel:${digits}${extension ? `,${extension}` : ''}`;
};
