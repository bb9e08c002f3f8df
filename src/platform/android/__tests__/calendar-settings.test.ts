import { getCalendars, Weekday } from "expo-localization";
import { getCalendarSettings } from "../calendar-settings";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
}));

test.each([
  ["MONDAY", 1],
  ["SATURDAY", 6],
  ["SUNDAY", 7],
])(
  "a week that starts on %s has firstWeekday %i",
  (weekdayName, expectedWeekday) => {
    getCalendars.mockReturnValue([
      { uses24hourClock: false, firstWeekday: Weekday[weekdayName] },
    ]);

    expect(getCalendarSettings()).toEqual({
      uses24HourClock: false,
      firstWeekday: expectedWeekday,
    });
  }
);
