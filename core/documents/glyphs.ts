// Which text the documents' two typefaces can set. A test checks these ranges against the fonts.
import type { FAMILIES } from './paper';

const SHARED =
  '\\n -~\\u00A0-\\u00B4\\u00B6-\\u017F\\u01A0\\u01A1\\u01AF\\u01B0\\u0218-\\u021B\\u0259\\u02BB\\u02BC' +
  '\\u0400-\\u045F\\u0490-\\u0493\\u0496\\u0497\\u049A\\u049B\\u04A2\\u04A3\\u04AE-\\u04B1\\u04BA\\u04BB' +
  '\\u04D8\\u04D9\\u04E8\\u04E9\\u1E9E\\u1EA0-\\u1EF9\\u2009\\u2010\\u2013\\u2014\\u2018-\\u201A' +
  '\\u201C-\\u201E\\u2020-\\u2022\\u2026\\u2030\\u2032\\u2033\\u2039\\u203A\\u20AC\\u20B9\\u2116\\u2122' +
  '\\u2190-\\u2194\\u2212\\u2248\\u2264\\u2265';

const BODY_ONLY =
  '\\u00B5\\u0384-\\u038A\\u038C\\u038E-\\u03A1\\u03A3-\\u03CE\\u2007\\u200A\\u200B\\u2011\\u2012\\u2015' +
  '\\u202F\\u20A1\\u20A6\\u20A9\\u20AB\\u20AE\\u20B1\\u20B2\\u20B4\\u20B5\\u20B8\\u20BA\\u20BD' +
  '\\u25A0\\u25A1\\u25CB\\u25CF\\u2610\\u2611\\u2713';

const MISSING = {
  display: new RegExp(`[^${SHARED}]`),
  body: new RegExp(`[^${SHARED}${BODY_ONLY}]`),
};

export function canSet(text: string, family: keyof typeof FAMILIES): boolean {
  return !MISSING[family].test(text);
}
