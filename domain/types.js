// The central shapes, for readers and editors; nothing checks them. A name that ends in `At` is an
// ISO time, and a share is a fraction from 0 to 1. docs/callables.md defines the replies' fields.

/** @typedef {{ lat: number, lon: number }} Position */

/**
 * What the user asks for. It has one of the two targets, which a `destination` overrides.
 *
 * @typedef {object} RouteRequest
 * @property {'walk' | 'jog'} mode
 * @property {number} [targetDistanceM]
 * @property {number} [targetDurationS]
 * @property {Position & { name: string | null }} [destination]
 * @property {boolean} isReversed The routes run from `destination` to the place.
 * @property {boolean} loop
 * @property {boolean} avoidStairs
 * @property {boolean} avoidHills
 * @property {boolean} preferLit
 * @property {number} variationIndex
 */

/**
 * @typedef {object} Place
 * @property {string} id
 * @property {string | null} name Null only before its first activation.
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} saved
 * @property {boolean} staysActive A saved place that is active every day, with Plus.
 * @property {string[]} activeDates Local dates, `YYYY-MM-DD`.
 * @property {string | null} deactivatedDate The local date on which it was turned off.
 * @property {string} createdAt
 * @property {RouteRequest} lastRequest
 */

/**
 * An outdoor window on one local `date`.
 *
 * @typedef {{ date: string, startMs: number, endMs: number }} Occurrence
 */

/**
 * A route of a `getRoutes` reply, as it is cached and as a scheduled route stores it.
 *
 * @typedef {object} Route
 * @property {string} id
 * @property {string | null} name
 * @property {'walk' | 'jog'} mode
 * @property {'loop' | 'outAndBack' | 'oneWay'} routeType
 * @property {[number, number][]} polyline `[lat, lon]` points, which each `pointIndex` refers to.
 * @property {number} distanceM
 * @property {number} durationS
 * @property {number} startOffsetM
 * @property {number} greenShare
 * @property {number} waterfrontShare
 * @property {number} majorRoadShare
 * @property {number} unlitShare
 * @property {boolean} hasStairs
 * @property {number[]} [trafficLevels] One per 50 m. A route stored by version 1 has none.
 * @property {number[] | null} elevationsM One per 50 m. Without an elevation model it is null, as
 *   are `ascentM`, `descentM` and `maxGrade`.
 * @property {{ pointIndex, endPointIndex, name, openingHours,
 *   openIntervalsByMonth }[]} accessRestrictions
 * @property {{ pointIndex, turnDirection, streetName }[]} turnCues
 * @property {{ pointIndex, name, wayType }[]} streets
 * @property {string} fetchedAt When the device received it.
 */

/**
 * @typedef {object} RouteSet
 * @property {Route[]} routes Empty when `notFound` is set.
 * @property {{ distanceM, durationS, trafficLevels } | null} directRoute
 * @property {{ reason: string, nearestRegion?: object } | null} notFound
 * @property {string} fetchedAt When the device received it.
 */

/**
 * A `getAqiGrid` reply. Each hour's values run row by row from the south-western sample.
 *
 * @typedef {object} AqiGrid
 * @property {string} fetchedAt When the server read the forecast, and never after `receivedAt`.
 * @property {string} receivedAt When the device received it.
 * @property {string | null} attribution
 * @property {number} originLat
 * @property {number} originLon
 * @property {number} latStepDeg
 * @property {number} lonStepDeg
 * @property {number} rowCount
 * @property {number} columnCount
 * @property {{ time, source, observedAt, isMonitorAdjusted, utcOffsetMinutes, dominantPollutant,
 *   aqiValues, roadsideAqiValues }[]} hourlyGrids
 */

/**
 * The state of one route set or grid in memory.
 *
 * @typedef {object} ResourceEntry
 * @property {RouteSet | AqiGrid | null} data
 * @property {'loading' | 'ready' | 'failed'} status `ready` with any `data`. A retry stays `failed`.
 * @property {boolean} isFetching
 * @property {'offline' | 'server' | null} failureCause Why `data` is not a current reply.
 * @property {{ params: object, sentAt: string, sequenceNumber: number } | null} lastRequest
 * @property {number} dataSequenceNumber That of the request that `data` answers, or 0.
 */

/**
 * The air of one route or position for one start hour.
 *
 * @typedef {object} Estimate
 * @property {number | null} meanAqi The unrounded mean over the segments that have a sample.
 * @property {number | null} estAqi `meanAqi`, rounded.
 * @property {number} missingShare The share of segments without a sample.
 * @property {'observed' | 'forecast' | null} source Null outside the grid's hours.
 * @property {string | null} observedAt
 * @property {boolean} isMonitorAdjusted
 * @property {string | null} dominantPollutant
 */

/**
 * @typedef {object} Freshness
 * @property {'recent' | 'forecast' | 'cached' | 'limited'} dataState
 * @property {'noData' | 'age' | 'beyondForecast' | 'coverage'} [limitedCause]
 * @property {number} ageMs Of the observation for `recent`, else of the forecast.
 * @property {boolean} isMonitorAdjusted
 * @property {boolean} isUpdating
 * @property {string | null} attribution
 */

/**
 * A `Route` as a screen gets it. The function in brackets adds that field and those up to the next
 * brackets; `toStoredRoute` removes them all again.
 *
 * @typedef {Route} RouteCandidate
 * @property {object} aqiSeries [createCandidates] An `Estimate` for each hour of the grid.
 * @property {object} path The result of `measurePolyline`.
 * @property {string} compassDirection
 * @property {number} mainRoadMinutes
 * @property {Estimate} estimate [rankCandidates] That of the selected start.
 * @property {number | null} estAqi
 * @property {string | null} category
 * @property {object | null} directComparison The result of `compareWithDirectRoute`.
 * @property {{ normAqi, distanceFit, timeFit }} scoreTerms [rankRoutes]
 * @property {number} rankScore
 * @property {boolean} isOnTarget The length is within the tolerance of the target.
 * @property {boolean} hasGreenOverride
 * @property {number} rank [explainRanking] From 1.
 * @property {object} reason Codes and numbers, which `locales/routeText.js` words.
 * @property {{ aqi, length, timing }} rankFactors A reason for each, or null.
 * @property {import('./activity').ActivityEstimate} activity [assessRoutes]
 * @property {'meets' | 'near' | 'above' | null} targetFit
 * @property {object} warnings The result of `getRouteWarnings`.
 * @property {boolean} isBestChoice
 * @property {Freshness} freshness [selectPlanView]
 */

/**
 * The record of a summary's last update. Today shows only `refreshedAt` from it.
 *
 * @typedef {object} DailySummary
 * @property {string} id
 * @property {string} placeId
 * @property {string} date That of its `Occurrence`.
 * @property {string} bestWindowStart An ISO time.
 * @property {string | null} bestRouteId
 * @property {number | null} estAqi
 * @property {Freshness['dataState']} dataState
 * @property {string} preparedAt
 * @property {string | null} refreshedAt
 */

/**
 * @typedef {object} ScheduledRoute
 * @property {string} id
 * @property {string} routeId
 * @property {string} startAt
 * @property {'scheduled' | 'done' | 'cancelled' | 'expired'} status The clock gives `expired`.
 * @property {string | null} reminderId
 * @property {string | null} calendarEventId
 * @property {string} title
 * @property {Position & { name: string, lastRequest: RouteRequest }} place A copy.
 * @property {Route | null} route A copy, which an old finished item no longer has.
 */

export {};
