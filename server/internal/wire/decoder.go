package wire

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

// maxNestingDepth is twice that of the deepest command.
const maxNestingDepth = 8

// loadContract parses the embedded OpenAPI document once per process.
var loadContract = sync.OnceValues(protocol.GetSpec)

// Decoder validates messages against the contract. It is safe for concurrent use.
type Decoder struct {
	idSchema       *openapi3.Schema
	commandSchemas map[string]*openapi3.Schema
}

// NewDecoder loads the embedded contract, and fails if it has a command that this package lacks.
func NewDecoder() (*Decoder, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, fmt.Errorf("load contract: %w", err)
	}
	schemas := contract.Components.Schemas
	decoder := &Decoder{idSchema: schemas["Id"].Value, commandSchemas: map[string]*openapi3.Schema{}}
	for _, variant := range schemas["Command"].Value.OneOf {
		commandType := fmt.Sprint(variant.Value.Properties["type"].Value.Enum[0])
		if _, isDefined := commandDefinitions[commandType]; !isDefined {
			return nil, fmt.Errorf("load contract: no definition for the command: type=%s", commandType)
		}
		decoder.commandSchemas[commandType] = variant.Value
	}
	return decoder, nil
}

// DecodeCommand parses a message from a client with role. With an error it still returns the ID
// and Type that it could read. The role is checked before the payload, so a forbidden command is
// reported as such however it is formed. Invalid UTF-8 becomes U+FFFD.
func (d *Decoder) DecodeCommand(data []byte, role room.Role) (Command, error) {
	var command Command
	if exceedsNestingDepth(data) {
		return command, NewError(protocol.ErrorCodeInvalidRequest, "the message is nested deeper than %d levels", maxNestingDepth)
	}
	var message map[string]any
	if json.Unmarshal(data, &message) != nil {
		return command, NewError(protocol.ErrorCodeInvalidRequest, "the message is not a JSON object")
	}
	if commandID, isString := message["commandId"].(string); isString && d.idSchema.IsMatchingJSONString(commandID) {
		command.ID = commandID
	}

	commandType, _ := message["type"].(string)
	schema, isKnown := d.commandSchemas[commandType]
	if !isKnown {
		return command, NewError(protocol.ErrorCodeInvalidRequest, "the message has no known type")
	}
	command.Type = commandType
	definition := commandDefinitions[commandType]
	if definition.role != "" && definition.role != role {
		return command, NewError(protocol.ErrorCodeForbidden, "role=%s may not send type=%s", role, commandType)
	}

	if err := schema.VisitJSON(message); err != nil {
		return command, describeViolation(err)
	}
	removeUnknownProperties(message, schema)
	payload, err := definition.parse(command.ID, encodeJSON(message["payload"]))
	if err != nil {
		return command, NewError(protocol.ErrorCodeInvalidRequest, "the payload does not fit type=%s", commandType)
	}
	command.Payload = payload
	return command, nil
}

// describeViolation names the field and the constraint. The validator's own text quotes the value.
func describeViolation(err error) error {
	violation, isViolation := errors.AsType[*openapi3.SchemaError](err)
	if !isViolation {
		return NewError(protocol.ErrorCodeInvalidRequest, "the message does not match the contract")
	}
	path := "/" + strings.Join(violation.JSONPointer(), "/")
	return NewError(protocol.ErrorCodeInvalidRequest, "%s violates the constraint %q", path, violation.SchemaField)
}

// removeUnknownProperties keeps only what was validated. encoding/json matches names in any case,
// so an unvalidated "trackid" would otherwise overwrite "trackId".
func removeUnknownProperties(value any, schema *openapi3.Schema) {
	object, _ := value.(map[string]any)
	for name, property := range object {
		if propertySchema, isKnown := schema.Properties[name]; isKnown {
			removeUnknownProperties(property, propertySchema.Value)
		} else {
			delete(object, name)
		}
	}
}

// exceedsNestingDepth runs before parsing, whose recursion would grow the socket's stack.
func exceedsNestingDepth(data []byte) bool {
	depth, isInString := 0, false
	for index := 0; index < len(data) && depth <= maxNestingDepth; index++ {
		switch character := data[index]; {
		case character == '"':
			isInString = !isInString
		case isInString && character == '\\':
			index++
		case isInString:
		case character == '{' || character == '[':
			depth++
		case character == '}' || character == ']':
			depth--
		}
	}
	return depth > maxNestingDepth
}
