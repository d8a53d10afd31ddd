// Flows are in m³/h. The tank is small, so that a command shows its effect within seconds.
const TANK_M3 = 1;
const SECONDS_PER_HOUR = 3600;
const INFLOW = { usual: 50, least: 35, most: 65, perPercentBelowSetpoint: 4 };
const DRAIN_FLOW = 70;
const PUMP_FLOW_AT_FULL_SPEED = 71.5;
const SECOND_PUMP_SHARE = 0.85;

const STATIC_BAR = 1.2;
const BAR_PER_FLOW_SQUARED = 0.00035;
const SHUT_OFF_BAR = 6.5;

const VALVE_TRAVEL_SECONDS = 2;
const PUMP_RAMP_SECONDS = 3;
const WARMING_SECONDS = 25;
const AMBIENT_CELSIUS = 22;
const RISE_AT_FULL_SPEED = 68;
const RISE_AGAINST_CLOSED_VALVE = 80;

const TRIP_LEVEL = 5;
const TRIP_CELSIUS = 100;

function clamp(value, least, most) {
    return Math.min(Math.max(value, least), most);
}

function moveTowards(value, target, step) {
    return clamp(target, value - step, value + step);
}

/** From -1 to 1, like an instrument that never stands quite still. */
function ripple(seconds, period) {
    const angle = (2 * Math.PI * seconds) / period;
    return 0.7 * Math.sin(angle) + 0.3 * Math.sin(3.7 * angle);
}

/**
 * A tank between an inlet and an outlet valve, emptied by a duty and a standby pump. The inflow is trimmed to hold the
 * level at its set-point, but only so far: left alone the station is calm, and most commands soon upset it.
 */
export class PumpStation {
    /** The writable tags' values, by id. */
    commands = {
        levelSetpoint: 55,
        speedSetpoint: 70,
        pump1Run: true,
        pump2Run: false,
        inletOpen: true,
        outletOpen: true,
        drain: false,
        resetTrip: false,
        resetVolume: false,
    };

    #seconds = 0;
    #level = 55;
    #pumpedVolume = 1284.5;
    #tripCause = null;
    // Valve openings and pump speeds run from 0 to 1.
    #inlet = 1;
    #outlet = 1;
    #pumps = [
        { command: 'pump1Run', speed: 0.7, celsius: 55 },
        { command: 'pump2Run', speed: 0, celsius: AMBIENT_CELSIUS },
    ];

    /** Every tag's value, by id. */
    get values() {
        const [duty, standby] = this.#pumps;
        return {
            ...this.commands,
            level: this.#level,
            inflow: this.#inflow,
            outflow: this.#outflow,
            pressure: this.#pressure,
            pumpedVolume: this.#pumpedVolume,
            pump1Temperature: duty.celsius,
            pump2Temperature: standby.celsius,
            pump1Running: duty.speed > 0,
            pump2Running: standby.speed > 0,
            inletIsOpen: this.#inlet === 1,
            outletIsOpen: this.#outlet === 1,
            tripped: this.#tripCause !== null,
            status: this.#status,
        };
    }

    step(seconds) {
        const { commands } = this;
        this.#seconds += seconds;
        this.#inlet = moveTowards(this.#inlet, Number(commands.inletOpen), seconds / VALVE_TRAVEL_SECONDS);
        this.#outlet = moveTowards(this.#outlet, Number(commands.outletOpen), seconds / VALVE_TRAVEL_SECONDS);
        if (this.#tripCause === null || commands.resetTrip) {
            this.#tripCause = this.#reasonToTrip;
        }
        this.#pumps.forEach((pump) => this.#stepPump(pump, seconds));

        const hours = seconds / SECONDS_PER_HOUR;
        const netFlow = this.#inflow - this.#outflow - (commands.drain ? DRAIN_FLOW : 0);
        this.#level = clamp(this.#level + (100 * netFlow * hours) / TANK_M3, 0, 100);
        this.#pumpedVolume = commands.resetVolume ? 0 : this.#pumpedVolume + this.#outflow * hours;
        commands.resetVolume = false;
    }

    #stepPump(pump, seconds) {
        const mayRun = this.commands[pump.command] && this.#tripCause === null;
        const targetSpeed = mayRun ? clamp(this.commands.speedSetpoint / 100, 0, 1) : 0;
        pump.speed = moveTowards(pump.speed, targetSpeed, seconds / PUMP_RAMP_SECONDS);

        const rise = pump.speed * (RISE_AT_FULL_SPEED * pump.speed + RISE_AGAINST_CLOSED_VALVE * (1 - this.#outlet));
        const settledCelsius = AMBIENT_CELSIUS + rise + 2 * pump.speed * ripple(this.#seconds, 47);
        pump.celsius += ((settledCelsius - pump.celsius) * seconds) / WARMING_SECONDS;
    }

    get #reasonToTrip() {
        if (this.#pumps.some(({ celsius }) => celsius > TRIP_CELSIUS)) {
            return 'too hot';
        }
        return this.#level < TRIP_LEVEL ? 'tank empty' : null;
    }

    get #speeds() {
        return this.#pumps.map(({ speed }) => speed);
    }

    get #inflow() {
        const trim = INFLOW.perPercentBelowSetpoint * (this.commands.levelSetpoint - this.#level);
        return this.#inlet * clamp(INFLOW.usual + trim + 8 * ripple(this.#seconds, 70), INFLOW.least, INFLOW.most);
    }

    get #outflow() {
        const effort = Math.max(...this.#speeds) + SECOND_PUMP_SHARE * Math.min(...this.#speeds);
        return this.#outlet * effort * PUMP_FLOW_AT_FULL_SPEED * (1 + 0.01 * ripple(this.#seconds, 9));
    }

    get #pressure() {
        const againstValve = SHUT_OFF_BAR * Math.max(...this.#speeds) * (1 - this.#outlet);
        return STATIC_BAR + BAR_PER_FLOW_SQUARED * this.#outflow ** 2 + againstValve;
    }

    get #status() {
        if (this.#tripCause !== null) {
            return `Tripped: ${this.#tripCause}`;
        }
        if (this.commands.drain) {
            return 'Draining';
        }
        if (Math.max(...this.#speeds) === 0) {
            return 'Stopped';
        }
        return this.#outlet === 0 ? 'Outlet closed' : 'Pumping';
    }
}
