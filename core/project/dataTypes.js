const FLOAT32_MAX = 3.4028234663852886e38;

/** The raw numbers that each numeric type holds. An int64 is held to what a Number keeps exactly. */
export const RAW_RANGES = {
    int8: { min: -128, max: 127 },
    uint8: { min: 0, max: 255 },
    int16: { min: -32768, max: 32767 },
    uint16: { min: 0, max: 65535 },
    int32: { min: -2147483648, max: 2147483647 },
    uint32: { min: 0, max: 4294967295 },
    int64: { min: Number.MIN_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER },
    float32: { min: -FLOAT32_MAX, max: FLOAT32_MAX },
    float64: { min: -Number.MAX_VALUE, max: Number.MAX_VALUE },
};

export const DATA_TYPES = ['bool', ...Object.keys(RAW_RANGES), 'string'];

export function isNumeric(dataType) {
    return dataType in RAW_RANGES;
}

export function isInteger(dataType) {
    return isNumeric(dataType) && !dataType.startsWith('float');
}
