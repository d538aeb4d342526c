package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies a uuid.UUID to and from its 16 bytes. Without it, pgx goes through the text form
// of the type's sql.Scanner and driver.Valuer methods, which it prefers to any wrapper type.
type uuidCodec struct{ pgtype.UUIDCodec }

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Scan(source []byte, target any) error {
	return target.(*uuid.UUID).UnmarshalBinary(source)
}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}
