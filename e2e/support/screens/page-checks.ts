// These functions run in the browser through `page.evaluate`, so each is self-contained.

/** Elements wider than their parent, and text wider than its box, except by a scroll bar or an ellipsis. */
export function listOverflows(): string[] {
  const overflows = [...document.querySelectorAll<HTMLElement>("body *:not(svg *)")].filter((element) => {
    const box = element.getBoundingClientRect();
    if (box.width <= 1) return false;
    const style = getComputedStyle(element);
    const hasText = element.firstChild?.nodeType === Node.TEXT_NODE;
    if (hasText && style.textOverflow !== "ellipsis" && element.scrollWidth > element.clientWidth + 1) return true;

    const parent = element.parentElement!;
    const parentStyle = getComputedStyle(parent);
    if (style.display === "inline" || /absolute|fixed/.test(style.position)) return false;
    if (parentStyle.display === "contents" || /auto|scroll/.test(parentStyle.overflowX)) return false;
    // The timeline header scrolls by a transform.
    if (style.transform !== "none" || parentStyle.transform !== "none") return false;
    const parentBox = parent.getBoundingClientRect();
    return (
      box.right + Math.min(0, parseFloat(style.marginRight)) > parentBox.right + 1 ||
      box.left - Math.min(0, parseFloat(style.marginLeft)) < parentBox.left - 1
    );
  });
  if (document.documentElement.scrollWidth > innerWidth) overflows.push(document.body);
  return overflows.map((element) => `overflow of "${(element.ariaLabel ?? element.innerText).slice(0, 60)}"`);
}

/** Translation keys, placeholders, codes and ids in visible text and accessible names. */
export function listRawTexts(): string[] {
  const patternsByKind = {
    "translation key": /(?<![\w@./-])[a-z][A-Za-z]+(\.(?!(com|csv|es|example|org|pdf|xlsx)\b)\w{2,})+(?![\w@/-])/,
    placeholder: /\{\{.*?\}\}|\$t\(/,
    value: /\b(undefined|null|NaN|Invalid Date\w*)\b|\[object \w+\]|\d{4}-\d\d-\d\dT/,
    code: /\b[A-Za-z]+(_[A-Za-z]+)+\b/,
    id: /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/,
  };
  const names = [...document.querySelectorAll("[aria-label], [placeholder]")].flatMap((element) => [
    element.ariaLabel,
    element.getAttribute("placeholder"),
  ]);
  const text = [document.title, document.body.innerText, ...names].join("\n");
  return Object.entries(patternsByKind).flatMap(([kind, pattern]) => {
    const match = pattern.exec(text);
    return match ? [`raw ${kind} "${match[0]}"`] : [];
  });
}

/** Whether the screen has a heading and no spinner, and a frame with its `onLayout` handlers left the DOM unchanged. */
export async function isScreenRendered(): Promise<boolean> {
  let hasChanged = false;
  const mutationObserver = new MutationObserver(() => (hasChanged = true));
  mutationObserver.observe(document.body, { subtree: true, childList: true, attributes: true });

  // Unlike `requestAnimationFrame`, a new `ResizeObserver` runs after the frame's layout and the app's observers.
  await new Promise((resolve) =>
    new ResizeObserver((_, observer) => resolve(observer.disconnect())).observe(document.body),
  );
  // React Native Web calls `onLayout` from a timer, and React renders the result in a later task.
  await new Promise((resolve) => setTimeout(resolve));
  await scheduler.postTask(() => mutationObserver.disconnect(), { priority: "background" });

  const isLoading = document.querySelector("[role=progressbar]:not([aria-valuenow])") || !document.querySelector("h1");
  return !hasChanged && !isLoading;
}
