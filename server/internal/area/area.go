// Package area computes with approximate locations, and names them offline.
package area

import "math"

const earthRadiusKm = 6371.0088

// Area is a position in degrees.
type Area struct {
	Latitude  float64
	Longitude float64
}

// Round returns the area of a position: both coordinates rounded to one decimal.
func Round(latitude, longitude float64) Area {
	return Area{Latitude: roundCoordinate(latitude), Longitude: roundCoordinate(longitude)}
}

// roundCoordinate converts through int, which turns negative zero into zero.
func roundCoordinate(degrees float64) float64 { return float64(int(math.Round(degrees*10))) / 10 }

// ComputeDistanceKm returns the great-circle distance to other, by the haversine formula.
func (a Area) ComputeDistanceKm(other Area) float64 {
	const radiansPerDegree = math.Pi / 180
	latitudeSine := math.Sin((other.Latitude - a.Latitude) * radiansPerDegree / 2)
	longitudeSine := math.Sin((other.Longitude - a.Longitude) * radiansPerDegree / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(a.Latitude*radiansPerDegree)*math.Cos(other.Latitude*radiansPerDegree)*longitudeSine*longitudeSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(1, haversine)))
}
