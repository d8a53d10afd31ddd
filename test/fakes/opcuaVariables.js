import { opcua } from './opcuaLibrary.js';

const TYPE_NAMES = {
    bool: 'Boolean',
    int8: 'SByte',
    uint8: 'Byte',
    int16: 'Int16',
    uint16: 'UInt16',
    int32: 'Int32',
    uint32: 'UInt32',
    int64: 'Int64',
    float32: 'Float',
    float64: 'Double',
    string: 'String',
};

const ANY_VALUE_RANK = -2;

// node-opcua holds an Int64 as its high and low halves, both unsigned.
const HALF = 2 ** 32;

export function variantOf(dataType, raw) {
    const value = dataType === 'int64' ? [Math.floor(raw / HALF) >>> 0, raw >>> 0] : raw;
    return { dataType: TYPE_NAMES[dataType], arrayType: 'Scalar', value };
}

export function rawOfVariant({ dataType, value }) {
    return dataType === opcua.DataType.Int64 ? (value[0] | 0) * HALF + value[1] : value;
}

export function describeWrite({ nodeId, value: { value, statusCode, sourceTimestamp, serverTimestamp } }) {
    return {
        address: nodeId.toString(),
        nodeType: opcua.DataType[value.dataType],
        raw: rawOfVariant(value),
        status: statusCode.name,
        timestamps: [sourceTimestamp, serverTimestamp].filter(Boolean),
    };
}

/** The fake's variables by address. They outlive the server that shows them, as a PLC's retained values do. */
export function createVariables() {
    const variables = new Map();
    let addressSpace = null;

    function nodeIdOf(address) {
        const indexed = address.replace(
            /^nsu=([^;]+)/,
            (_all, uri) => `ns=${addressSpace.registerNamespace(uri).index}`,
        );
        const nodeId = opcua.coerceNodeId(indexed);
        for (let index = addressSpace.getNamespaceArray().length; index <= nodeId.namespace; index++) {
            addressSpace.registerNamespace(`urn:lineside:namespace-${index}`);
        }
        return nodeId;
    }

    function addNode(address) {
        const nodeId = nodeIdOf(address);
        const { variant, accessLevel } = variables.get(address);
        const node = addressSpace.getNamespace(nodeId.namespace).addVariable({
            nodeId,
            browseName: 'Variable',
            dataType: opcua.coerceNodeId(variant.dataType || opcua.DataTypeIds.BaseDataType),
            valueRank: ANY_VALUE_RANK,
            accessLevel,
        });
        return node.on('value_changed', ({ value }) => {
            variables.get(address).variant = value;
        });
    }

    function publish(address) {
        const { variant, status } = variables.get(address);
        const node = addressSpace.findNode(nodeIdOf(address)) ?? addNode(address);
        node.setValueFromSource(variant, opcua.StatusCodes[status]);
    }

    return {
        /** Null while no server runs. */
        showIn(newAddressSpace) {
            addressSpace = newAddressSpace;
            if (addressSpace) {
                [...variables.keys()].forEach(publish);
            }
        },
        set(address, variant, { status = 'Good', accessLevel = 'CurrentRead | CurrentWrite' } = {}) {
            variables.set(address, { variant: new opcua.Variant(variant), status, accessLevel });
            if (addressSpace) {
                publish(address);
            }
        },
        variantAt: (address) => variables.get(address).variant,
        remove(address) {
            variables.delete(address);
            addressSpace?.deleteNode(nodeIdOf(address));
        },
    };
}
