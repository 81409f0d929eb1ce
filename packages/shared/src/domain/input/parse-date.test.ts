import { expect, it } from "vitest";
import { parseDate, parseLocalDateTime, parseTime } from "./parse-date";

it.each([
  "07/08/2027",
  "7/8/27",
  "7-8-2027",
  "07.08.2027",
  "2027-08-07",
  "07082027",
  " 7 AGO 2027 ",
  "7 de agosto de 2027",
  "7-Aug-27",
])("reads date %s as 2027-08-07", (text) => {
  expect(parseDate(text)).toBe("2027-08-07");
});

it.each(["", "30/02/2027", "08/13/2027", "7/8", "7 xyz 2027"])("rejects date %j", (text) => {
  expect(parseDate(text)).toMatchObject({ code: "INVALID_DATE" });
});

it.each([
  ["9:05", "09:05"],
  ["9.05", "09:05"],
  ["905", "09:05"],
  ["1830", "18:30"],
  ["18:30h", "18:30"],
  ["18h30", "18:30"],
  ["18", "18:00"],
  ["0:15:00", "00:15"],
  ["6:30 pm", "18:30"],
  ["12 a.m.", "00:00"],
])("reads time %s as %s", (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each(["", "24:00", "9:60", "9:5", "13 pm", "noon"])("rejects time %j", (text) => {
  expect(parseTime(text)).toMatchObject({ code: "INVALID_TIME" });
});

it.each([
  ["7/8", "2027-08-02", "2027-08-07T08:30:00.000Z"],
  ["2 ene", "2027-12-28", "2028-01-02T09:30:00.000Z"],
  ["30/12", "2028-01-02", "2027-12-30T09:30:00.000Z"],
])("reads %s 10:30, typed on %s, as %s", (dateText, today, expected) => {
  expect(parseLocalDateTime(dateText, "1030", { timeZone: "Europe/Madrid", today })).toBe(expected);
});
