import type { ScreenDefinition } from "@/navigation/screen-definition";
import { QuoteEditorScreen } from "./screens/quote-editor-screen";
import { QuoteScreen } from "./screens/quote-screen";
import { QuotesScreen } from "./screens/quotes-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Quotes: { filter?: string } | undefined;
    Quote: { id: string };
    QuoteEditor: { id: string };
  }
}

export const quoteScreens: ScreenDefinition[] = [
  {
    name: "Quotes",
    path: "quotes",
    titleKey: "quotes.title",
    component: QuotesScreen,
    menu: { icon: "document-text" },
  },
  { name: "Quote", path: "quotes/:id", titleKey: "quotes.quote", component: QuoteScreen },
  { name: "QuoteEditor", path: "quotes/:id/edit", titleKey: "quotes.edit", component: QuoteEditorScreen },
];
