import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import type { Service } from "@traslia/shared/contract/services";
import { checkFleetRecord } from "@traslia/shared/domain/assignment/check-fleet-record";
import {
  listResources,
  type ResourceReference,
  type ResourceType,
} from "@traslia/shared/domain/assignment/rank-candidates";
import { getInterval } from "@traslia/shared/domain/assignment/travel";
import { groupBy } from "@traslia/shared/domain/collections";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import type { DayPlan } from "@/features/assignment";

export const HOUR_WIDTH = 108;
export const LABEL_WIDTH = 156;
const LANE_HEIGHT = 48;
const ROW_PADDING = 6;
const MIN_BLOCK_WIDTH = HOUR_WIDTH;

type TimelineBlock = { service: Service; left: number; top: number; width: number };
export type TimelineRow = {
  resource: ResourceReference;
  top: number;
  height: number;
  blocks: TimelineBlock[];
  /** An issue that holds all day, in a lane of its own below the blocks. */
  notice?: { issue: AssignmentIssue; top: number };
};

export type TimelineLayout = {
  startMs: number;
  /** 23 or 25 on the days when clocks change. */
  hourCount: number;
  width: number;
  height: number;
  rows: TimelineRow[];
};

export function getOffsetX(instantMs: number, startMs: number): number {
  return ((instantMs - startMs) / HOUR_MS) * HOUR_WIDTH;
}

/** Blocks that would overlap go to separate lanes. `services` are in order of start. */
function layOutBlocks(
  services: readonly Service[],
  startMs: number,
  maxRight: number,
): Pick<TimelineRow, "blocks" | "height"> {
  const laneEnds = [-Infinity];
  const blocks = services.map((service) => {
    const interval = getInterval(service);
    const left = getOffsetX(interval.startMs, startMs);
    const right = Math.min(Math.max(getOffsetX(interval.endMs, startMs), left + MIN_BLOCK_WIDTH), maxRight);
    const freeLaneIndex = laneEnds.findIndex((end) => end <= left);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = right;
    return { service, left, width: right - left, top: ROW_PADDING + laneIndex * LANE_HEIGHT };
  });
  return { blocks, height: laneEnds.length * LANE_HEIGHT + ROW_PADDING + 3 };
}

export function layOutTimeline({ date, services, context }: DayPlan, type: ResourceType): TimelineLayout {
  const startMs = Date.parse(getStartOfDay(date, context.timeZone));
  const hourCount = (Date.parse(getEndOfDay(date, context.timeZone)) - startMs) / HOUR_MS;
  const width = hourCount * HOUR_WIDTH + MIN_BLOCK_WIDTH;
  const servicesByResourceId = groupBy(
    services.filter(({ state }) => state !== "cancelled"),
    (service) => service[`${type}Id`],
  );

  let height = 0;
  const rows = listResources(type, context)
    .filter(({ id, active }) => active || servicesByResourceId.has(id))
    .map((record) => {
      const { id } = record;
      const row: TimelineRow = {
        resource: { type, id },
        top: height,
        ...layOutBlocks(servicesByResourceId.get(id) ?? [], startMs, width),
      };
      const issue = checkFleetRecord(record, { startMs, endMs: startMs + 1 }, context).find(
        ({ document, cause }) => document || cause === "absence",
      );
      if (issue && date >= context.today) {
        row.notice = { issue, top: row.top + (row.blocks.length > 0 ? row.height - ROW_PADDING / 2 : ROW_PADDING) };
        if (row.blocks.length > 0) row.height += LANE_HEIGHT;
      }
      height += row.height;
      return row;
    });
  return { startMs, hourCount, width, height, rows };
}
