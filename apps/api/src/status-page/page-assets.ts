import { createHash } from "node:crypto";
import { PDF_COLORS as COLORS } from "../pdf/pdf-styles";

const REFRESH_INTERVAL_MS = 20_000;

export const PAGE_STYLE = `
* { box-sizing: border-box; margin: 0; }
body { max-width: 30rem; margin: auto; padding: 8px 16px 24px; background: #FAFAFD; color: ${COLORS.text};
  font: 1rem/1.4 "IBM Plex Sans", system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; justify-content: space-between; gap: 16px; font-weight: 700; }
a { display: flex; flex-shrink: 0; align-items: center; justify-content: center; min-height: 48px; color: ${COLORS.primary}; font-weight: 600; }
main { display: grid; gap: 12px; margin: 8px 0 16px; }
section, dl { padding: 20px; border: 1px solid ${COLORS.border}; border-radius: 20px; background: #FFF; }
section { display: grid; gap: 8px; background: ${COLORS.tint}; }
h1 { color: ${COLORS.primary}; font-size: 1.5rem; line-height: 1.25; }
dl { display: grid; gap: 16px; }
dt, p { color: ${COLORS.muted}; font-size: .875rem; }
dd { font-size: 1.125rem; font-weight: 600; }
footer { text-align: center; }
.time { display: block; font-size: 2.5rem; line-height: 1.15; font-variant-numeric: tabular-nums; }
.plate { display: inline-block; padding: 0 8px; border: 2px solid; border-radius: 6px; letter-spacing: .05em; }
.progress { display: flex; gap: 4px; margin-top: 8px; }
.progress span { flex: 1; height: 6px; border-radius: 3px; background: ${COLORS.border}; }
.progress .reached, .call { background: ${COLORS.primary}; }
.call { padding: 8px 16px; border-radius: 14px; color: #FFF; text-decoration: none; }
`;

/** Replaces `main` only when it differs, so that a screen reader announces real changes only. */
export const PAGE_SCRIPT = `
async function refreshStatus() {
  if (document.hidden) return;
  const html = await fetch(location.href).then((response) => response.text()).catch(() => "");
  const nextMain = new DOMParser().parseFromString(html, "text/html").querySelector("main");
  const main = document.querySelector("main");
  document.getElementById("offline").hidden = nextMain !== null;
  if (nextMain && !nextMain.isEqualNode(main)) main.replaceChildren(...nextMain.childNodes);
}
setInterval(refreshStatus, ${REFRESH_INTERVAL_MS});
document.addEventListener("visibilitychange", refreshStatus);
`;

function getHashSource(content: string): string {
  return `'sha256-${createHash("sha256").update(content).digest("base64")}'`;
}

export const PAGE_SECURITY_DIRECTIVES = {
  defaultSrc: "'none'",
  styleSrc: getHashSource(PAGE_STYLE),
  scriptSrc: getHashSource(PAGE_SCRIPT),
  connectSrc: "'self'",
  imgSrc: "'self'",
};
