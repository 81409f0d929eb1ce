import L from "leaflet";

const TOUCH_TARGET_PX = 44;

type IconContent = { className: string; text?: string; caption?: string; label: string };

function createTextElement(className: string, text = ""): HTMLElement {
  return Object.assign(document.createElement("div"), { className, textContent: text });
}

/** Built from elements, because Leaflet would treat a string as HTML. */
export function createIcon({ className, text, caption, label }: IconContent): L.DivIcon {
  const element = createTextElement(className, text);
  element.title = label;
  element.setAttribute("role", "img");
  element.setAttribute("aria-label", label);
  if (caption) element.append(createTextElement("marker-caption", caption));
  return L.divIcon({ html: element, className: "", iconSize: [TOUCH_TARGET_PX, TOUCH_TARGET_PX] });
}
